import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildProblem,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {InviteFormScreen} from './InviteFormScreen';
import {MemberFormScreen} from './MemberFormScreen';

const listTeams = {items: [{name: 'Design', memberCount: 2}]};

function renderMemberForm(member, updateMember) {
  return renderScreen(MemberFormScreen, {
    role: 'hr',
    params: {memberId: member.id},
    handlers: {getMember: member, listTeams, updateMember},
  });
}

test('an email that is in use is explained', async () => {
  const createInvite = buildProblem(422, 'email_in_use', {
    errors: [{field: 'email', code: 'email_in_use'}],
  });
  await renderScreen(InviteFormScreen, {
    role: 'hr',
    handlers: {createInvite, listTeams},
  });
  await fillField('Email', 'ana@example.com');

  await pressButton('Create invitation');

  expect(await screen.findByText(/already has this email/)).toBeOnTheScreen();
});

test('a suggested team is saved with its existing spelling', async () => {
  const member = buildMember();
  const {server} = await renderMemberForm(member, member);
  await fillField('Team (optional)', 'des');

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
  const newerMember = {
    ...member,
    role: 'manager',
    updatedAt: '2026-02-01T09:00:00Z',
  };
  const {server} = await renderMemberForm(member, ({body}) =>
    body.updatedAt === newerMember.updatedAt
      ? newerMember
      : buildProblem(409, 'stale_record'),
  );
  await fillField('Name', 'Ana Sousa');
  server.setHandlers({getMember: newerMember});
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Role, Manager'});

  await pressButton('Save');

  expect(server.getRequests('updateMember')[1].body).toMatchObject({
    displayName: 'Ana Sousa',
    role: 'manager',
    updatedAt: newerMember.updatedAt,
  });
});

test('a refusal for the last owner is explained', async () => {
  await renderMemberForm(buildMember(), buildProblem(422, 'last_owner'));

  await pressButton('Save');

  expect(await screen.findByText(/needs an owner/)).toBeOnTheScreen();
});
