import {buildInterval, findIntervalError, getTimeValues} from './entryTimes';

const utcClock = {
  toLocal: instant => ({
    date: instant.slice(0, 10),
    time: instant.slice(11, 16),
  }),
  toInstant: (date, time) => `${date}T${time}:00Z`,
};

test.each([
  ['a later time is on the same day', '23:00', false, '2027-03-09T23:00:00Z'],
  ['midnight ends the day', '00:00', false, '2027-03-10T00:00:00Z'],
  [
    'a confirmed earlier time is on the next day',
    '02:00',
    true,
    '2027-03-10T02:00:00Z',
  ],
  [
    'a hidden confirmation has no effect',
    '23:00',
    true,
    '2027-03-09T23:00:00Z',
  ],
])('%s', (_name, endTime, endsNextDay, expected) => {
  const values = {date: '2027-03-09', startTime: '22:00', endTime, endsNextDay};

  expect(buildInterval(values, undefined, utcClock).end).toBe(expected);
});

test("unchanged fields keep a timer's seconds", () => {
  const expected = {start: '2027-03-09T22:00:10Z', end: '2027-03-10T01:00:40Z'};

  expect(
    buildInterval(getTimeValues(expected, utcClock), expected, utcClock),
  ).toEqual(expected);
});

test.each([
  ['2027-03-09T09:00:00Z', 'end_not_after_start'],
  ['2027-03-10T09:00:00Z', null],
  ['2027-03-10T10:00:00Z', 'entry_too_long'],
])('an interval from 09:00 to %s has the error %s', (end, expected) => {
  expect(findIntervalError({start: '2027-03-09T09:00:00Z', end})).toBe(
    expected,
  );
});
