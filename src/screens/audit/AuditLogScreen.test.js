import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildMember,
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {AuditLogScreen} from './AuditLogScreen';

const memberId = buildId();

function renderEntry(action, params, screenParams) {
  const entry = {
    id: buildId(),
    kind: 'balance',
    action,
    actorId: buildId(),
    actorName: 'Priya',
    memberId,
    memberName: 'Jonas',
    subjectType: 'leaveBalance',
    subjectId: memberId,
    params,
    createdAt: '2027-03-10T09:00:00Z',
  };
  return renderScreen(AuditLogScreen, {
    role: 'hr',
    params: screenParams,
    handlers: {
      listAuditEntries: buildPage([entry]),
      getMember: buildMember({id: memberId, displayName: 'Jonas'}),
    },
  });
}

const BALANCE = {leaveTypeName: 'Annual leave', year: 2027};

// prettier-ignore
test.each([
  ['roleChanged', {from: 'employee', to: 'hr'}, 'Priya changed the role of Jonas from Employee to HR.'],
  ['managerChanged', {fromMemberName: null, toMemberName: 'Maya'}, 'Priya made Maya the manager of Jonas.'],
  ['managerChanged', {fromMemberName: 'Maya', toMemberName: null}, 'Priya removed Maya as the manager of Jonas.'],
  ['balanceAdjusted', {...BALANCE, days: -1.5}, 'Priya took 1.5 days of Annual leave from Jonas for 2027.'],
  ['balanceImported', {...BALANCE, entitled: null, used: 0}, 'Priya imported Annual leave 2027 for Jonas: 0 used.'],
  ['allowanceChanged', {...BALANCE, from: 25, to: null}, 'Priya changed the yearly allowance of Annual leave from 25 days to no limit.'],
  ['carryOverChanged', {...BALANCE, from: null, to: 5}, 'Priya changed the carry-over of Annual leave from 0 days to 5 days.'],
  ['prorationChanged', {...BALANCE, isEnabled: true}, 'Priya turned on first-year proration for Annual leave.'],
  ['hireDateChanged', {from: '2027-07-01', to: '2019-01-07'}, 'Priya changed the hire date of Jonas from 1 July 2027 to 7 January 2019.'],
  ['leaveRecalculated', {count: 2}, 'Priya changed holidays or working days, which recalculated 2 leave requests.'],
  ['workflowChanged', {requestType: 'expense', from: ['hr'], to: ['directManager', 'hr']}, 'Priya changed the Expense workflow from “HR” to “Direct manager, HR”.'],
  ['stepApproved', {requestType: 'leave', step: 1, isSelfApproved: true}, 'Priya approved their own leave request.'],
  ['stepReassigned', {requestType: 'timesheet', step: 2, toMemberName: 'Maya'}, 'Priya passed a timesheet from Jonas on to Maya.'],
  ['expenseReimbursed', {amount: '14.50', currency: 'EUR'}, 'Priya marked €14.50 as reimbursed to Jonas.'],
  ['actionOfNewerServer', {}, 'Priya made a change.'],
])('%s with %j is worded as a sentence', async (action, params, expected) => {
  await renderEntry(action, params);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a decision shows its step beside the time', async () => {
  await renderEntry('stepApproved', {requestType: 'leave', step: 2});

  expect(screen.getByText('09:00 · Step 2')).toBeOnTheScreen();
});

test("a link with a member's id names them in the filter", async () => {
  await renderEntry('memberDeactivated', {}, {memberId});

  expect(screen.getByRole('button', {name: 'About Jonas'})).toBeOnTheScreen();
});

test('a kind is added to the filter that the profile passed', async () => {
  const {server} = await renderEntry('memberDeactivated', {}, {memberId});

  await pressButton('All changes');
  await pressElement(screen.getByRole('radio', {name: 'Roles'}));

  await screen.findByRole('button', {name: 'Roles'});
  expect(server.getRequests('listAuditEntries').at(-1).query).toMatchObject({
    memberId,
    kind: 'role',
  });
});

test("an entry about a balance opens that member's balances", async () => {
  const {navigation} = await renderEntry('balanceAdjusted', {
    ...BALANCE,
    days: 2,
  });

  await pressButton(/^Priya gave/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'LeaveBalances',
    params: {memberId},
  });
});
