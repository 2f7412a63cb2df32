import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  buildProblem,
  renderScreen,
} from '../../../dev/testing';
import {
  annualLeave,
  buildBalance,
  buildRequest,
  leaveHandlers,
  NOW,
} from '../../../dev/testing/leaveBuilders';
import {getErrorText} from '../../utils/errors';
import {LeaveHistoryScreen} from './LeaveHistoryScreen';
import {LeaveOverview} from './LeaveOverview';
import {LeaveRequestDetailScreen} from './LeaveRequestDetailScreen';
import {LeaveTypeFormScreen} from './LeaveTypeFormScreen';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

function renderLeaveScreen(component, {handlers, ...options} = {}) {
  return renderScreen(component, {
    role: 'employee',
    handlers: {...leaveHandlers, ...handlers},
    ...options,
  });
}

describe('LeaveOverview', () => {
  test('shows the days left of a capped type and the days taken of an uncapped one', async () => {
    const sickLeave = buildBalance({
      leaveTypeId: buildId(),
      leaveTypeName: 'Sick leave',
      entitled: null,
      available: null,
      used: 2,
    });

    await renderLeaveScreen(LeaveOverview, {
      handlers: {listLeaveBalances: buildPage([buildBalance(), sickLeave])},
    });

    expect(
      screen.getByRole('button', {name: /Annual leave/}),
    ).toHaveTextContent(/12of 25 left/);
    expect(screen.getByRole('button', {name: /Sick leave/})).toHaveTextContent(
      /2days takenNo limit/,
    );
  });

  test('lists leave that ends today as upcoming', async () => {
    const request = buildRequest({
      startDate: '2027-03-08',
      endDate: '2027-03-10',
    });

    await renderLeaveScreen(LeaveOverview, {
      handlers: {listLeaveRequests: buildPage([request])},
    });

    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });

  test.each([
    ['hr', 1],
    ['employee', 0],
  ])(
    'offers %s %i buttons to add the first leave type',
    async (role, expectedCount) => {
      await renderLeaveScreen(LeaveOverview, {
        role,
        handlers: {listLeaveBalances: buildPage([])},
      });

      expect(
        screen.queryAllByRole('button', {name: 'Add leave type'}),
      ).toHaveLength(expectedCount);
    },
  );

  test('shows one error when nothing loads', async () => {
    const failure = buildProblem(500, 'internal_error');

    await renderLeaveScreen(LeaveOverview, {
      handlers: {listLeaveBalances: failure, listLeaveRequests: failure},
    });

    expect(await screen.findAllByRole('button', {name: 'Retry'})).toHaveLength(
      1,
    );
  });
});

describe('LeaveRequestDetailScreen', () => {
  function renderDetail(request, options) {
    return renderLeaveScreen(LeaveRequestDetailScreen, {
      params: {requestId: request.id},
      handlers: {getLeaveRequest: request, cancelLeaveRequest: request},
      ...options,
    });
  }

  test('shows the charge of each year', async () => {
    const years = [
      {year: 2027, days: 2, available: 10},
      {year: 2028, days: 3, available: 22},
    ];

    await renderDetail(buildRequest({days: 5, years}));

    expect(
      screen.getByText('2 days in 2027 · 10 left after'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('3 days in 2028 · 22 left after'),
    ).toBeOnTheScreen();
  });

  test('cancels after a confirmation', async () => {
    const {server} = await renderDetail(buildRequest({canCancel: true}));

    fireEvent.press(screen.getByRole('button', {name: 'Cancel leave'}));
    fireEvent.press(
      within(await screen.findByTestId('sheet')).getByRole('button', {
        name: 'Cancel leave',
      }),
    );

    await screen.findByText('Leave cancelled');
    expect(server.getRequests('cancelLeaveRequest')).toHaveLength(1);
  });

  test('disables cancelling offline', async () => {
    await renderDetail(buildRequest({canCancel: true}), {isOffline: true});

    expect(screen.getByRole('button', {name: 'Cancel leave'})).toBeDisabled();
  });
});

describe('LeaveHistoryScreen', () => {
  const balance = buildBalance();
  const approval = {
    id: buildId(),
    kind: 'approval',
    entitledChange: 0,
    usedChange: 13,
    requestId: buildId(),
    startDate: '2027-02-01',
    endDate: '2027-02-17',
  };

  function renderHistory(role) {
    return renderLeaveScreen(LeaveHistoryScreen, {
      role,
      params: {leaveTypeId: annualLeave.id},
      handlers: {
        listLeaveBalances: buildPage([balance]),
        listLeaveLedger: buildPage([approval]),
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

  test('lets HR take days away with a reason', async () => {
    const {server} = await renderHistory('hr');

    fireEvent.press(screen.getByRole('button', {name: 'Adjust balance'}));
    fireEvent.changeText(await screen.findByLabelText('Days to add'), '-1,5');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Paid out');
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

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
    fireEvent.press(screen.getByRole('button', {name: 'Adjust balance'}));
    fireEvent.changeText(await screen.findByLabelText('Days to add'), '2');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Bonus');
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));
    await screen.findByText(getErrorText({status: 503, code: 'unavailable'}));
    server.setHandlers({adjustLeaveBalance: balance});

    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    await screen.findByText('Balance adjusted');
    const [first, retry] = server.getRequests('adjustLeaveBalance');
    expect(retry.body.id).toBe(first.body.id);
  });
});

describe('LeaveTypeFormScreen', () => {
  test('saves a type without a limit as uncapped', async () => {
    const {server} = await renderLeaveScreen(LeaveTypeFormScreen, {
      role: 'hr',
      params: {leaveTypeId: annualLeave.id},
      handlers: {updateLeaveType: annualLeave},
    });

    fireEvent(screen.getByLabelText('Yearly limit'), 'valueChange', false);
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    await screen.findByText('Leave type saved');
    expect(server.getRequests('updateLeaveType')[0].body).toMatchObject({
      name: 'Annual leave',
      annualDays: null,
    });
  });

  test('requires the days of a type with a limit', async () => {
    await renderLeaveScreen(LeaveTypeFormScreen, {role: 'hr'});

    fireEvent.changeText(screen.getByLabelText('Name'), 'Study leave');
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));

    expect(
      await screen.findByText('This field is required.'),
    ).toBeOnTheScreen();
  });

  test('says that an unknown type is gone', async () => {
    await renderLeaveScreen(LeaveTypeFormScreen, {
      role: 'hr',
      params: {leaveTypeId: buildId()},
    });

    await waitFor(() =>
      expect(screen.getByText('This is no longer available')).toBeOnTheScreen(),
    );
  });
});
