import {screen} from '@testing-library/react-native';

import {
  buildProblem,
  fillField,
  pressButton,
  pressSheetButton,
  renderScreen,
} from '../../../dev/testing';
import {buildApprovalStep} from '../../../dev/testing/approvalBuilders';
import {DecisionBar} from './DecisionBar';

const step = buildApprovalStep({canDecide: true});

function renderBar({approvals = [step], handlers, ...options} = {}) {
  return renderScreen(DecisionBar, {
    props: {approvals},
    handlers: {approveRequest: {}, rejectRequest: {}, ...handlers},
    ...options,
  });
}

async function submitRejection(comment) {
  await pressButton('Reject');
  await fillField('Comment', comment);
  await pressSheetButton('Reject');
}

test('a reader who may not decide gets no buttons', async () => {
  await renderBar({approvals: [buildApprovalStep()]});

  expect(screen.queryByRole('button')).toBeNull();
});

test('a second tap after approving sends nothing', async () => {
  const {server} = await renderBar();

  await pressButton('Approve');
  await screen.findByText('Request approved');
  await pressButton('Approve');

  expect(server.getRequests('approveRequest')).toHaveLength(1);
});

test('approving an earlier step says that the request moves on', async () => {
  await renderBar({
    approvals: [step, buildApprovalStep({step: 2, status: 'waiting'})],
  });

  await pressButton('Approve');

  expect(await screen.findByText(/sent to the next step/)).toBeOnTheScreen();
});

test('a rejection with a blank comment is not sent', async () => {
  const {server} = await renderBar();

  await submitRejection('  ');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(server.getRequests('rejectRequest')).toEqual([]);
});

test('a rejection sends its comment', async () => {
  const {server} = await renderBar();

  await submitRejection('Release week');

  await screen.findByText('Request rejected');
  expect(server.getRequests('rejectRequest')).toMatchObject([
    {params: {id: step.approvalId}, body: {comment: 'Release week'}},
  ]);
});

test('a conflict names who decided first', async () => {
  const params = {decidedBy: 'Priya Nair', decision: 'rejected'};
  await renderBar({
    handlers: {approveRequest: buildProblem(409, 'already_decided', {params})},
  });

  await pressButton('Approve');

  expect(
    await screen.findByText('Priya Nair has already decided this request.'),
  ).toBeOnTheScreen();
});

test('deciding is disabled offline, with the reason', async () => {
  await renderBar({isOffline: true});

  expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Reject'})).toBeDisabled();
  expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
});
