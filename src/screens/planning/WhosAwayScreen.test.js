import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {buildAbsence} from '../../../dev/testing/planningBuilders';
import {WhosAwayScreen} from './WhosAwayScreen';

const colleagueAbsence = buildAbsence();
const readableAbsence = buildAbsence({
  displayName: 'Jonas Lind',
  startDate: '2027-03-22',
  endDate: '2027-03-23',
  requestId: buildId(),
  leaveTypeName: 'Annual leave',
  isPending: true,
});

beforeEach(() =>
  jest.useFakeTimers({now: new Date('2027-03-10T09:00Z'), advanceTimers: true}),
);
afterEach(() => jest.useRealTimers());

function renderCalendar({params, listAbsences} = {}) {
  return renderScreen(WhosAwayScreen, {
    params,
    handlers: {
      listAbsences:
        listAbsences ?? buildPage([readableAbsence, colleagueAbsence]),
      listAbsenceDays: buildPage([
        {date: '2027-03-24', awayCount: 1, pendingCount: 0, holidayName: null},
      ]),
    },
  });
}

test("a colleague's leave reads Away", async () => {
  await renderCalendar();

  expect(screen.getByText('Away · 24 – 31 March')).toBeOnTheScreen();
});

test("a colleague's leave opens nothing", async () => {
  await renderCalendar();

  expect(screen.queryByRole('button', {name: /Aiko/})).toBeNull();
});

test('readable leave opens its request', async () => {
  const {navigation} = await renderCalendar();

  await pressButton(/Jonas/);

  expect(navigation.getCurrentRoute().params).toEqual({
    requestId: readableAbsence.requestId,
  });
});

test('a tap on a date lists only who is away then', async () => {
  await renderCalendar();

  await pressButton('Wednesday, 24 March · 1 away');

  expect(screen.getByText('Aiko Sato')).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Lind')).toBeNull();
});

test('a date is asked of the server when the month has further pages', async () => {
  await renderCalendar({
    listAbsences: ({query}) =>
      query.from === query.to
        ? buildPage([colleagueAbsence])
        : buildPage([], 'next'),
  });

  await pressButton(/24 March/);

  expect(await screen.findByText('Aiko Sato')).toBeOnTheScreen();
});

test('a date param opens its month', async () => {
  await renderCalendar({params: {date: '2027-05-20'}});

  expect(screen.getByText('May 2027')).toBeOnTheScreen();
});
