import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildMember, buildPage, renderScreen} from '../../../dev/testing';
import {PeopleScreen} from './PeopleScreen';

const members = [
  buildMember({displayName: 'Aiko Sato', team: 'Engineering'}),
  buildMember({displayName: 'Elena Rossi', team: 'Design'}),
];

function renderPeople({role, unsentCount = 0}) {
  return renderScreen(PeopleScreen, {
    role,
    handlers: {
      listMembers: ({query: {search = '', team}}) =>
        buildPage(
          members.filter(
            member =>
              member.displayName.includes(search) &&
              (!team || member.team === team),
          ),
        ),
      listTeams: {items: [{name: 'Design', memberCount: 1}]},
      getUnsentInvites: {count: unsentCount},
      sendUnsentInvites: {count: unsentCount},
    },
  });
}

test('a search without results offers to clear it', async () => {
  await renderPeople({role: 'employee'});

  fireEvent.changeText(screen.getByRole('searchbox'), 'Nobody');
  await userEvent.press(await screen.findByRole('button', {name: 'Clear'}));

  expect(await screen.findByText('Aiko Sato')).toBeOnTheScreen();
});

test('the team filter narrows the directory', async () => {
  await renderPeople({role: 'employee'});

  await userEvent.press(screen.getByRole('button', {name: 'All teams'}));
  await userEvent.press(screen.getByRole('radio', {name: /Design/}));

  expect(await screen.findByText('Elena Rossi')).toBeOnTheScreen();
  expect(screen.queryByText('Aiko Sato')).toBeNull();
});

test('a manager is offered neither invitation nor import', async () => {
  await renderPeople({role: 'manager'});

  expect(screen.queryByRole('button', {name: /Invite|Import/})).toBeNull();
});

test('HR sends the invitations of imported people', async () => {
  await renderPeople({role: 'hr', unsentCount: 2});

  await userEvent.press(screen.getByRole('button', {name: 'Send invitations'}));
  await userEvent.press(screen.getByRole('button', {name: 'Send'}));

  expect(await screen.findByText('2 people invited')).toBeOnTheScreen();
});

test('the only member of an organization is prompted to add the team', async () => {
  await renderScreen(PeopleScreen, {
    role: 'owner',
    handlers: {
      listMembers: buildPage([buildMember()]),
      listTeams: {items: []},
      getUnsentInvites: {count: 0},
    },
  });

  expect(screen.getByText('Invite someone')).toBeOnTheScreen();
});
