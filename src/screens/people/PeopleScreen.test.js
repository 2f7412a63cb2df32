import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  fillField,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {PeopleScreen} from './PeopleScreen';

const MEMBERS = [
  buildMember({displayName: 'Aiko Sato', team: 'Engineering'}),
  buildMember({displayName: 'Elena Rossi', team: 'Design'}),
];

function renderPeople({role, unsentCount = 0}) {
  return renderScreen(PeopleScreen, {
    role,
    handlers: {
      listMembers: ({query: {search = '', team}}) =>
        buildPage(
          MEMBERS.filter(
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

  await fillField(/^Search by name/, 'Nobody');
  await pressButton('Clear');

  expect(await screen.findByText('Aiko Sato')).toBeOnTheScreen();
});

test('the team filter narrows the directory', async () => {
  await renderPeople({role: 'employee'});

  await pressButton('All teams');
  await pressElement(screen.getByRole('radio', {name: /Design/}));

  expect(await screen.findByText('Elena Rossi')).toBeOnTheScreen();
  expect(screen.queryByText('Aiko Sato')).toBeNull();
});

test.each([
  ['hr', 2],
  ['manager', 0],
])('the role %s has %i buttons that add people', async (role, expected) => {
  await renderPeople({role});

  expect(
    screen.queryAllByRole('button', {name: /^(Invite|Import)/}),
  ).toHaveLength(expected);
});

test('HR sends the invitations of imported people', async () => {
  await renderPeople({role: 'hr', unsentCount: 2});

  await pressButton('Send invitations');
  await pressButton('Send');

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
