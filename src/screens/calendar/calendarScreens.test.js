import {fireEvent, screen, within} from '@testing-library/react-native';

import {
  buildId,
  buildMember,
  buildPage,
  renderScreen,
} from '../../../dev/testing';
import {HolidayCalendarScreen} from './HolidayCalendarScreen';
import {WorkScheduleFormScreen} from './WorkScheduleFormScreen';
import {WorkScheduleScreen} from './WorkScheduleScreen';

const member = buildMember({id: buildId(), displayName: 'Inês Carvalho'});
const lisbon = {
  id: buildId(),
  name: 'Lisbon',
  isDefault: true,
  memberCount: 12,
};
const berlin = {
  id: buildId(),
  name: 'Berlin',
  isDefault: false,
  memberCount: 2,
};
const holiday = {id: buildId(), date: '2027-03-26', name: 'Good Friday'};
const fourDayWeek = {
  id: buildId(),
  memberId: member.id,
  effectiveFrom: '2027-01-01',
  weekdays: [1, 2, 3, 4],
  hoursPerDay: 7.5,
};

const handlers = {
  getMember: member,
  listHolidayCalendars: buildPage([lisbon, berlin]),
  listHolidays: ({query}) =>
    buildPage(Number(query.year) === 2027 ? [holiday] : []),
  getWorkCalendar: {
    memberId: member.id,
    calendarId: lisbon.id,
    calendarName: lisbon.name,
    isAssigned: false,
    schedules: [fourDayWeek],
    holidays: [holiday],
  },
  assignHolidayCalendar: null,
  deleteHoliday: null,
  setWorkSchedule: fourDayWeek,
};

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date('2027-03-10T09:00:00Z'),
    advanceTimers: true,
  }),
);
afterEach(() => jest.useRealTimers());

describe('HolidayCalendarScreen', () => {
  const renderCalendar = () =>
    renderScreen(HolidayCalendarScreen, {
      role: 'hr',
      params: {calendarId: lisbon.id},
      handlers,
    });

  test('removes a holiday after a confirmation', async () => {
    const {server} = await renderCalendar();

    fireEvent.press(
      await screen.findByRole('button', {name: 'Remove Good Friday'}),
    );
    fireEvent.press(
      within(await screen.findByTestId('sheet')).getByRole('button', {
        name: 'Remove',
      }),
    );

    await screen.findByText('Holiday removed');
    expect(server.getRequests('deleteHoliday')[0].params).toEqual({
      id: lisbon.id,
      holidayId: holiday.id,
    });
  });

  test('says when the next year has no holidays yet', async () => {
    await renderCalendar();

    fireEvent.press(screen.getByRole('button', {name: 'Next year'}));

    expect(await screen.findByText('No holidays in 2028')).toBeOnTheScreen();
  });
});

describe('WorkScheduleScreen', () => {
  const renderSchedule = role =>
    renderScreen(WorkScheduleScreen, {
      role,
      params: {memberId: member.id},
      handlers,
    });

  test('shows a manager the working week with no way to change it', async () => {
    await renderSchedule('manager');

    expect(screen.getByText('Monday to Thursday')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Change|Remove|Lisbon/}),
    ).toBeNull();
  });

  test('lets HR assign another holiday calendar', async () => {
    const {server} = await renderSchedule('hr');

    fireEvent.press(await screen.findByRole('button', {name: /Lisbon/}));
    fireEvent.press(await screen.findByRole('radio', {name: 'Berlin'}));

    await screen.findByText('Holiday calendar changed');
    expect(server.getRequests('assignHolidayCalendar')[0].body).toEqual({
      calendarId: berlin.id,
    });
  });
});

describe('WorkScheduleFormScreen', () => {
  async function submitWithToggledWeekdays(names) {
    const {server} = await renderScreen(WorkScheduleFormScreen, {
      role: 'hr',
      params: {memberId: member.id},
      handlers,
    });
    names.forEach(name =>
      fireEvent.press(screen.getByRole('checkbox', {name})),
    );
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));
    return server;
  }

  test('starts from the schedule in force', async () => {
    const server = await submitWithToggledWeekdays(['Monday', 'Sunday']);

    await screen.findByText('Working week saved');
    expect(server.getRequests('setWorkSchedule')[0].body).toEqual({
      memberId: member.id,
      effectiveFrom: '2027-03-10',
      weekdays: [2, 3, 4, 7],
      hoursPerDay: 7.5,
    });
  });

  test('requires one working day', async () => {
    await submitWithToggledWeekdays([
      'Monday',
      'Tuesday',
      'Wednesday',
      'Thursday',
    ]);

    expect(
      await screen.findByText('Choose at least one working day.'),
    ).toBeOnTheScreen();
  });
});
