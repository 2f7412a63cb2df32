import {screen, waitFor} from '@testing-library/react-native';

import {
  buildPage,
  pressButton,
  pressSheetButton,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
} from '../../../dev/testing';
import {
  calendarHandlers,
  goodFriday,
  lisbon,
} from '../../../dev/testing/calendarBuilders';
import {NOW} from '../../../dev/testing/leaveBuilders';
import {HolidayCalendarScreen} from './HolidayCalendarScreen';

beforeEach(() => jest.useFakeTimers({now: NOW, advanceTimers: true}));
afterEach(() => jest.useRealTimers());

const renderCalendar = () =>
  renderScreen(HolidayCalendarScreen, {
    role: 'hr',
    params: {calendarId: lisbon.id},
    handlers: calendarHandlers,
  });

test('removes a holiday after a confirmation', async () => {
  const {server} = await renderCalendar();

  await pressButton('Remove Good Friday');
  await pressSheetButton('Remove');

  await screen.findByText('Holiday removed');
  expect(server.getRequests('deleteHoliday')[0].params).toEqual({
    id: lisbon.id,
    holidayId: goodFriday.id,
  });
});

test('says when the next year has no holidays yet', async () => {
  await renderCalendar();

  await pressButton('Next year');

  expect(await screen.findByText('No holidays in 2028')).toBeOnTheScreen();
});

test('leaves the screen after deleting the calendar', async () => {
  const {navigation, server} = await renderCalendar();
  await pressButton('More actions');
  await pressButton('Delete calendar');
  server.setHandlers({
    deleteHolidayCalendar: null,
    listHolidayCalendars: buildPage([]),
  });

  await pressButton('Delete');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME),
  );
});
