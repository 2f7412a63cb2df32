import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {buildApprovalStep} from '../../../dev/testing/approvalBuilders';
import {ApprovalSteps} from './ApprovalSteps';

const decidedAt = '2026-03-10T09:00:00Z';

const renderSteps = (approvals, options) =>
  renderScreen(ApprovalSteps, {props: {approvals}, ...options});

test('an earlier round keeps its rejection and comment', async () => {
  await renderSteps([
    buildApprovalStep({status: 'rejected', comment: 'No receipt', decidedAt}),
    buildApprovalStep({round: 2}),
  ]);

  expect(screen.getByText('Earlier submission (1)')).toBeOnTheScreen();
  expect(screen.getByText(/^Rejected/)).toBeOnTheScreen();
  expect(screen.getByText('“No receipt”')).toBeOnTheScreen();
});

test('only the first step that has not started is next', async () => {
  await renderSteps([
    buildApprovalStep(),
    buildApprovalStep({step: 2, status: 'waiting'}),
    buildApprovalStep({step: 3, status: 'waiting'}),
  ]);

  expect(screen.getAllByText('Next')).toHaveLength(1);
});

test('a decided step names the member and not the role', async () => {
  await renderSteps([
    buildApprovalStep({status: 'approved', approverRole: 'hr', decidedAt}),
  ]);

  expect(screen.getByText('Tomás Keller')).toBeOnTheScreen();
});

test("a delegate's step names the absent approver", async () => {
  await renderSteps([buildApprovalStep({delegatorName: 'Samuel Reyes'})]);

  expect(screen.getByText('Tomás Keller (for Samuel Reyes)')).toBeOnTheScreen();
});

test('a decision by the requester is shown as self-approved', async () => {
  await renderSteps([
    buildApprovalStep({status: 'approved', isSelfApproved: true, decidedAt}),
  ]);

  expect(screen.getByText(/^Self-approved/)).toBeOnTheScreen();
});

test('HR reassigns the pending step', async () => {
  const step = buildApprovalStep({canReassign: true});
  const member = buildMember({displayName: 'Elena Rossi'});
  const {server} = await renderSteps([step], {
    role: 'hr',
    handlers: {
      listMembers: buildPage([member]),
      reassignApproval: {approverName: member.displayName},
    },
  });

  await pressButton(/^Reassign/);
  await pressElement(await screen.findByRole('radio', {name: /Elena/}));

  await screen.findByText('Now waiting for Elena Rossi');
  expect(server.getRequests('reassignApproval')).toMatchObject([
    {params: {id: step.approvalId}, body: {approverId: member.id}},
  ]);
});
