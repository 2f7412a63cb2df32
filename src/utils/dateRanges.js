import {
  addDays,
  addWeeks,
  endOfISOWeek,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
  startOfYear,
  subDays,
  subMonths,
  subYears,
} from 'date-fns';

import {parseCalendarDate, toCalendarDate} from './calendarDates';

const getWeekBounds = date => [startOfISOWeek(date), endOfISOWeek(date)];
const getMonthBounds = date => [startOfMonth(date), endOfMonth(date)];
const getYearBounds = date => [startOfYear(date), endOfYear(date)];

const BOUNDS_BY_PRESET = {
  thisWeek: getWeekBounds,
  nextWeek: today => getWeekBounds(addWeeks(today, 1)),
  thisMonth: getMonthBounds,
  lastMonth: today => getMonthBounds(subMonths(today, 1)),
  next30Days: today => [today, addDays(today, 29)],
  last30Days: today => [subDays(today, 29), today],
  thisQuarter: today => [startOfQuarter(today), endOfQuarter(today)],
  thisYear: getYearBounds,
  lastYear: today => getYearBounds(subYears(today, 1)),
  last12Months: today => [
    startOfMonth(subMonths(today, 11)),
    endOfMonth(today),
  ],
};

/** Returns the inclusive calendar dates that `preset` covers on the date `today`. */
export function getPresetRange(preset, today) {
  const [from, to] = BOUNDS_BY_PRESET[preset](parseCalendarDate(today));
  return {from: toCalendarDate(from), to: toCalendarDate(to), preset};
}
