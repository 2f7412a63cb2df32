import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {buildApproval} from '../../../dev/testing/approvalBuilders';
import {ApprovalInbox} from './ApprovalInbox';

const leave = buildApproval();
const expense = buildApproval({
  subjectType: 'expense',
  summary: {title: 'Web shop', days: null, amount: '14.50', currency: 'USD'},
});
const timesheet = buildApproval({
  subjectType: 'timesheet',
  summary: {title: null, days: null, minutes: 2310},
});

function listApprovals({query}) {
  return buildPage(
    [leave, expense, timesheet].filter(
      ({subjectType, requester}) =>
        subjectType === (query.subjectType ?? subjectType) &&
        requester.id === (query.requesterId ?? requester.id),
    ),
  );
}

const renderInbox = params =>
  renderScreen(ApprovalInbox, {
    role: 'manager',
    params,
    handlers: {listApprovals},
  });

test.each([
  ['5 days', 'LeaveRequestDetail', {requestId: leave.subjectId}],
  ['$14.50', 'ExpenseDetail', {expenseId: expense.subjectId}],
  ['38:30 h', 'TimesheetDetail', {timesheetId: timesheet.subjectId}],
])('the row with %s opens %s', async (quantity, name, params) => {
  const {navigation} = await renderInbox();

  await pressElement(screen.getByText(quantity, {exact: false}));

  expect(navigation.getCurrentRoute()).toMatchObject({name, params});
});

test('the type filter leaves only that type', async () => {
  await renderInbox();

  await pressButton('All types');
  await pressElement(await screen.findByRole('radio', {name: 'Expense'}));

  expect(await screen.findByText(/14.50/)).toBeOnTheScreen();
  expect(screen.queryByText(/5 days/)).toBeNull();
});

test('a filter from the route params can be cleared when nothing matches', async () => {
  await renderInbox({requesterId: buildId()});
  expect(screen.getByText('Nothing matches these filters')).toBeOnTheScreen();

  await pressButton('Clear');

  expect(await screen.findByText(/5 days/)).toBeOnTheScreen();
});
