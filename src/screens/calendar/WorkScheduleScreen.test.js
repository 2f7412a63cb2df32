import {screen} from '@testing-library/react-native';

import {pressButton, pressElement, renderScreen} from '../../../dev/testing';
import {
  berlin,
  calendarHandlers,
  partTimeMember,
} from '../../../dev/testing/calendarBuilders';
import {NOW} from '../../../dev/testing/leaveBuilders';
import {WorkScheduleScreen} from './WorkScheduleScreen';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

const renderSchedule = role =>
  renderScreen(WorkScheduleScreen, {
    role,
    params: {memberId: partTimeMember.id},
    handlers: calendarHandlers,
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

  await pressButton(/Lisbon/);
  await pressElement(await screen.findByRole('radio', {name: 'Berlin'}));

  await screen.findByText('Holiday calendar changed');
  expect(server.getRequests('assignHolidayCalendar')[0].body).toEqual({
    calendarId: berlin.id,
  });
});
