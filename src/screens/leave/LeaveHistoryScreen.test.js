import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  buildProblem,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {
  annualLeave,
  buildBalance,
  leaveHandlers,
  NOW,
} from '../../../dev/testing/leaveBuilders';
import {getErrorText} from '../../utils/errors';
import {LeaveHistoryScreen} from './LeaveHistoryScreen';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

const balance = buildBalance();
const approvalEntry = {
  id: buildId(),
  kind: 'approval',
  entitledChange: 0,
  usedChange: 13,
  requestId: buildId(),
  startDate: '2027-02-01',
  endDate: '2027-02-17',
};

function renderHistory(role) {
  return renderScreen(LeaveHistoryScreen, {
    role,
    params: {leaveTypeId: annualLeave.id},
    handlers: {
      ...leaveHandlers,
      listLeaveBalances: buildPage([balance]),
      listLeaveLedger: buildPage([approvalEntry]),
      adjustLeaveBalance: balance,
    },
  });
}

test('shows approved leave as a deduction', async () => {
  await renderHistory('employee');

  expect(
    screen.getByRole('button', {name: /Leave approved/}),
  ).toHaveTextContent(/-13/);
});

test('offers an employee no adjustment', async () => {
  await renderHistory('employee');

  expect(screen.queryByRole('button', {name: 'Adjust balance'})).toBeNull();
});

test('lets HR subtract days with a reason', async () => {
  const {server} = await renderHistory('hr');

  await pressButton('Adjust balance');
  await fillField('Days to add', '-1,5');
  await fillField('Reason', 'Paid out');
  await pressButton('Save');

  await screen.findByText('Balance adjusted');
  expect(server.getRequests('adjustLeaveBalance')[0].body).toEqual({
    id: expect.any(String),
    memberId: balance.memberId,
    leaveTypeId: annualLeave.id,
    year: 2027,
    days: -1.5,
    reason: 'Paid out',
  });
});

test('retries a failed adjustment under the same id', async () => {
  const {server} = await renderHistory('hr');
  server.setHandlers({adjustLeaveBalance: buildProblem(503, 'unavailable')});
  await pressButton('Adjust balance');
  await fillField('Days to add', '2');
  await fillField('Reason', 'Bonus');
  await pressButton('Save');
  await screen.findByText(getErrorText({status: 503, code: 'unavailable'}));
  server.setHandlers({adjustLeaveBalance: balance});

  await pressButton('Save');

  await screen.findByText('Balance adjusted');
  const [firstRequest, retryRequest] = server.getRequests('adjustLeaveBalance');
  expect(retryRequest.body.id).toBe(firstRequest.body.id);
});
