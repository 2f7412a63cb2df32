import {
  addCalendarDays,
  countDaysBetween,
  getWeekEnd,
  getWeekStart,
  isCalendarDate,
} from './calendarDates';
import {getPresetRange} from './dateRanges';

test('addCalendarDays crosses the end of a year', () => {
  expect(addCalendarDays('2026-12-30', 6)).toBe('2027-01-05');
});

test('countDaysBetween is negative for an earlier date', () => {
  expect(countDaysBetween('2027-03-29', '2027-03-27')).toBe(-2);
});

test('the week of a Sunday starts on the Monday before it', () => {
  expect(getWeekStart('2027-03-14')).toBe('2027-03-08');
});

test('the week of a Monday ends on the Sunday after it', () => {
  expect(getWeekEnd('2027-03-29')).toBe('2027-04-04');
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-3-1', false],
  [['2027-03-01'], false],
  [undefined, false],
])('isCalendarDate(%j) is %s', (value, expected) => {
  expect(isCalendarDate(value)).toBe(expected);
});

test.each([
  ['thisWeek', '2027-03-14', '2027-03-08', '2027-03-14'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last30Days', '2027-01-10', '2026-12-12', '2027-01-10'],
  ['thisQuarter', '2027-05-01', '2027-04-01', '2027-06-30'],
  ['last12Months', '2027-03-14', '2026-04-01', '2027-03-31'],
])('the preset %s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({from, to, preset});
});
