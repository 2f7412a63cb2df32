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

describe('a date range from the route params', () => {
  const range = {from: '2026-03-01', to: '2026-03-31'};

  test('narrows the request for the list', async () => {
    const {server} = await renderInbox(range);

    expect(server.getRequests('listApprovals').at(-1).query).toMatchObject(
      range,
    );
  });

  test('is removed with its chip', async () => {
    const {server} = await renderInbox(range);

    await pressButton(/^Clear 1 – 31 Mar/);

    expect(server.getRequests('listApprovals').at(-1).query).not.toHaveProperty(
      'from',
    );
  });
});

describe('a step with a delegate', () => {
  const delegated = buildApproval({delegatorName: 'Samuel Reyes'});

  const renderInboxOf = memberId =>
    renderScreen(ApprovalInbox, {
      session: {member: {id: memberId}},
      handlers: {listApprovals: buildPage([delegated])},
    });

  test('tells the delegate whom they stand in for', async () => {
    await renderInboxOf(delegated.approverId);

    expect(screen.getByText(/Standing in for Samuel Reyes/)).toBeOnTheScreen();
  });

  test("does not tell a holder of the step's role that they stand in", async () => {
    await renderInboxOf(buildId());

    expect(screen.getByText(/Annual leave/)).not.toHaveTextContent(
      /Standing in/,
    );
  });
});
