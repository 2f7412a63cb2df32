import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {
  buildMember,
  buildProblem,
  flushUpdates,
  renderScreen,
} from '../../../dev/testing';
import {InviteFormScreen} from './InviteFormScreen';
import {MemberFormScreen} from './MemberFormScreen';

const listTeams = {items: [{name: 'Design', memberCount: 2}]};
const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

function renderMemberForm(member, updateMember) {
  return renderScreen(MemberFormScreen, {
    role: 'hr',
    params: {memberId: member.id},
    handlers: {getMember: member, listTeams, updateMember},
  });
}

test('an email that is in use is refused at its field', async () => {
  const createInvite = buildProblem(422, 'email_in_use', {
    errors: [{field: 'email', code: 'email_in_use'}],
  });
  await renderScreen(InviteFormScreen, {
    role: 'hr',
    handlers: {createInvite, listTeams},
  });
  fireEvent.changeText(screen.getByLabelText('Email'), 'ana@example.com');

  await pressButton('Create invitation');

  expect(await screen.findByText(/already has this email/)).toBeOnTheScreen();
});

test('a suggested team is saved with its existing spelling', async () => {
  const member = buildMember();
  const {server} = await renderMemberForm(member, member);
  fireEvent.changeText(screen.getByLabelText('Team (optional)'), 'des');

  await pressButton('Use the team Design');
  await pressButton('Save');

  expect(server.getRequests('updateMember')[0].body.team).toBe('Design');
});

test("HR cannot change an owner's role", async () => {
  await renderMemberForm(buildMember({role: 'owner'}));

  expect(screen.getByRole('button', {name: /^Role/})).toBeDisabled();
});

test("after a stale edit the form keeps what was typed and takes the other person's change", async () => {
  const member = buildMember();
  const newer = {...member, role: 'manager', updatedAt: '2026-02-01T09:00:00Z'};
  const {server} = await renderMemberForm(member, ({body}) =>
    body.updatedAt === newer.updatedAt
      ? newer
      : buildProblem(409, 'stale_record'),
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana Sousa');
  server.setHandlers({getMember: newer});
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Role, Manager'});

  await pressButton('Save');
  await flushUpdates();

  expect(server.getRequests('updateMember')[1].body).toMatchObject({
    displayName: 'Ana Sousa',
    role: 'manager',
    updatedAt: newer.updatedAt,
  });
});

test('a refusal for the last owner is explained', async () => {
  await renderMemberForm(buildMember(), buildProblem(422, 'last_owner'));

  await pressButton('Save');

  expect(await screen.findByText(/needs an owner/)).toBeOnTheScreen();
});
