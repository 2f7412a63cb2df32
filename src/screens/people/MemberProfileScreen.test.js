import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  buildProblem,
  PENDING,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {MemberProfileScreen} from './MemberProfileScreen';

const INVITATION = {
  status: 'invited',
  userId: null,
  inviteCode: 'K7M2QX9P',
  inviteExpiresAt: '2199-01-01T00:00:00Z',
};
const EXPIRED_INVITATION = {
  ...INVITATION,
  inviteExpiresAt: '2020-01-01T00:00:00Z',
};
const NO_CONSEQUENCES = {
  openTaskCount: 0,
  pendingApprovalCount: 0,
  directReportCount: 0,
  ownedProjectCount: 0,
  futureLeaveCount: 0,
  unpaidExpenseCount: 0,
  hasRunningTimer: false,
};

function renderProfile(fields, {role = 'hr', handlers} = {}) {
  const member = buildMember({displayName: 'Jonas Lind', ...fields});
  return renderScreen(MemberProfileScreen, {
    role,
    params: {memberId: member.id},
    handlers: {
      getMember: member,
      listMembers: ({query}) =>
        buildPage(query.role === member.role ? [member] : []),
      getDeactivationPreview: NO_CONSEQUENCES,
      resendInvite: member,
      reactivateMember: member,
      ...handlers,
    },
  });
}

async function openConfirmation(actionName, title) {
  await pressButton('More actions');
  await pressButton(actionName);
  await screen.findByText(title);
}

test('a colleague gets no action and no link to records', async () => {
  await renderProfile({}, {role: 'employee'});

  expect(screen.getByText('Jonas Lind')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Edit|More|Leave|tasks/}),
  ).toBeNull();
});

test('the shared invitation holds the join link', async () => {
  const {fakes} = await renderProfile(INVITATION);

  await pressButton('Share invitation');

  expect(fakes.share.shared[0].message).toContain('crewline://join/K7M2QX9P');
});

test('a screen reader spells the invite code', async () => {
  await renderProfile(INVITATION);

  expect(screen.getByLabelText('K 7 M 2 Q X 9 P')).toBeOnTheScreen();
});

test('an expired code is not shown', async () => {
  await renderProfile(EXPIRED_INVITATION);

  expect(screen.getByText(/code expired/)).toBeOnTheScreen();
  expect(screen.queryByText('K7M2QX9P')).toBeNull();
});

test('an expired code can be replaced', async () => {
  const {server} = await renderProfile(EXPIRED_INVITATION);

  await pressButton('Send a new code');

  expect(server.getRequests('resendInvite')).toHaveLength(1);
});

test('a refused revocation says what to do instead', async () => {
  await renderProfile(INVITATION, {
    handlers: {revokeInvite: buildProblem(422, 'invite_has_records')},
  });
  await openConfirmation('Revoke invitation', /^Revoke the invitation/);

  await pressButton('Revoke invitation');

  expect(await screen.findByText(/Deactivate them instead/)).toBeOnTheScreen();
});

test('deactivation lists only the consequences that apply', async () => {
  await renderProfile(
    {},
    {
      handlers: {
        getDeactivationPreview: {
          ...NO_CONSEQUENCES,
          openTaskCount: 3,
          hasRunningTimer: true,
        },
      },
    },
  );

  await openConfirmation('Deactivate', 'Deactivate Jonas Lind?');

  expect(await screen.findByText('3 open tasks')).toBeOnTheScreen();
  expect(screen.getByText('A running timer')).toBeOnTheScreen();
  expect(screen.queryByText(/unpaid expense/)).toBeNull();
});

test('deactivation waits for its consequences', async () => {
  await renderProfile({}, {handlers: {getDeactivationPreview: PENDING}});

  await openConfirmation('Deactivate', 'Deactivate Jonas Lind?');

  expect(screen.getByRole('button', {name: 'Deactivate'})).toBeDisabled();
});

test('the last owner cannot be deactivated', async () => {
  await renderProfile({role: 'owner'}, {role: 'owner'});

  await openConfirmation('Deactivate', 'Deactivate Jonas Lind?');

  expect(await screen.findByText(/needs an owner/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Deactivate'})).toBeDisabled();
});

test('a deactivated member can be reactivated', async () => {
  await renderProfile({status: 'deactivated'});
  await openConfirmation('Reactivate', 'Reactivate Jonas Lind?');

  await pressButton('Reactivate');

  expect(
    await screen.findByText('Jonas Lind was reactivated'),
  ).toBeOnTheScreen();
});
