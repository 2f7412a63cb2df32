import {screen, userEvent} from '@testing-library/react-native';

import {
  buildId,
  buildMember,
  buildPage,
  renderScreen,
} from '../../../dev/testing';
import {buildApproval} from '../../../dev/testing/approvalBuilders';
import {ApprovalInbox} from './ApprovalInbox';
import {PendingApprovalsScreen} from './PendingApprovalsScreen';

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
  ['38.5 h', 'TimesheetDetail', {timesheetId: timesheet.subjectId}],
])('the row with %s opens %s', async (quantity, name, params) => {
  const {navigation} = await renderInbox();

  await userEvent.press(screen.getByText(quantity, {exact: false}));

  expect(navigation.getCurrentRoute()).toMatchObject({name, params});
});

test('the type filter leaves only that type', async () => {
  await renderInbox();

  await userEvent.press(screen.getByRole('button', {name: 'All types'}));
  await userEvent.press(await screen.findByRole('radio', {name: 'Expense'}));

  expect(await screen.findByText(/14.50/)).toBeOnTheScreen();
  expect(screen.queryByText(/5 days/)).toBeNull();
});

test('a filter from the route params can be cleared when nothing matches', async () => {
  await renderInbox({requesterId: buildId()});
  expect(screen.getByText('Nothing matches these filters')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', {name: 'Clear'}));

  expect(await screen.findByText(/5 days/)).toBeOnTheScreen();
});

test('HR cannot choose the requester as the new approver', async () => {
  await renderScreen(PendingApprovalsScreen, {
    role: 'hr',
    handlers: {
      listApprovals: ({query}) =>
        buildPage(query.organizationWide ? [leave] : []),
      listMembers: buildPage([buildMember(leave.requester), buildMember()]),
    },
  });

  await userEvent.press(screen.getByRole('button', {name: /^Reassign/}));

  expect(await screen.findByRole('radio', {name: /Ana/})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /Jonas/})).toBeNull();
});
