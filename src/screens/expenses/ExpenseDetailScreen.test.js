import {screen} from '@testing-library/react-native';

import {
  buildId,
  pressButton,
  pressSheetButton,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
  waitForRequest,
} from '../../../dev/testing';
import {buildExpense} from '../../../dev/testing/expenseBuilders';
import {ExpenseDetailScreen} from './ExpenseDetailScreen';

const claimantId = buildId();

function renderDetail(overrides, {role, memberId = claimantId} = {}) {
  const expense = buildExpense({memberId: claimantId, ...overrides});
  return renderScreen(ExpenseDetailScreen, {
    role,
    session: {member: {id: memberId}},
    params: {expenseId: expense.id},
    handlers: {
      getExpense: expense,
      withdrawExpense: expense,
      uploadReceipt: expense,
      deleteExpense: null,
      reimburseExpenses: {reimbursedCount: 1},
    },
  });
}

test('withdraws a submitted claim after a confirmation', async () => {
  const {server} = await renderDetail();

  await pressButton('Withdraw claim');
  await pressButton('Withdraw');

  await screen.findByText('Claim withdrawn');
  expect(server.getRequests('withdrawExpense')).toHaveLength(1);
});

test('leaves the screen after deleting a draft', async () => {
  const {navigation} = await renderDetail({status: 'draft'});

  await pressButton('Delete draft');
  await pressButton('Delete');

  await screen.findByText('Draft deleted');
  expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME);
});

test('takes a first receipt for an approved claim', async () => {
  const {server} = await renderDetail({status: 'approved'});

  await pressButton('Take a photo');

  await screen.findByText('Receipt saved');
  expect(server.getRequests('uploadReceipt')).toHaveLength(1);
});

test('offers no change to the receipt of an approved claim', async () => {
  await renderDetail({status: 'approved', receiptUrl: '/receipt?v=1'});

  expect(screen.getByText('View receipt')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Change receipt'})).toBeNull();
});

test("offers a reader none of the claimant's actions", async () => {
  await renderDetail({}, {role: 'manager', memberId: buildId()});

  expect(screen.getByText('No receipt attached')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Withdraw claim'})).toBeNull();
});

test('shows a yen amount without decimals, beside its cost', async () => {
  await renderDetail({
    amount: '1500',
    currency: 'JPY',
    convertedAmount: '9.25',
    convertedCurrency: 'EUR',
  });

  expect(screen.getByText(/¥1,500$/)).toBeOnTheScreen();
  expect(screen.getByText('€9.25')).toBeOnTheScreen();
});

test('lets HR reimburse an approved claim', async () => {
  const {navigation, server} = await renderDetail(
    {status: 'approved'},
    {role: 'hr', memberId: buildId()},
  );

  await pressButton('Mark reimbursed');
  await pressSheetButton('Mark reimbursed');

  const {body} = await waitForRequest(server, 'reimburseExpenses');
  expect(body.expenseIds).toEqual([
    navigation.getCurrentRoute().params.expenseId,
  ]);
});
