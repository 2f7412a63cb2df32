import {
  addDays,
  differenceInCalendarDays,
  isMatch,
  lightFormat,
  startOfISOWeek,
} from 'date-fns';

export const DAYS_PER_WEEK = 7;
const NOON_HOUR = 12;

/** Converts 'YYYY-MM-DD' to noon in the device's zone, an hour that no daylight-saving change skips. */
export function parseCalendarDate(calendarDate) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, NOON_HOUR);
}

/** Reports whether `value`, which may come from a link, is an existing date in the form 'YYYY-MM-DD'. */
export function isCalendarDate(value) {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d\d-\d\d$/.test(value) &&
    isMatch(value, 'yyyy-MM-dd')
  );
}

export function toCalendarDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** The result is negative when `to` is before `from`. */
export function countDaysBetween(from, to) {
  return differenceInCalendarDays(
    parseCalendarDate(to),
    parseCalendarDate(from),
  );
}

/** Returns the Monday of the week that contains `calendarDate`. */
export function getWeekStart(calendarDate) {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(calendarDate)));
}

/** Returns the Sunday of the week that contains `calendarDate`. */
export function getWeekEnd(calendarDate) {
  return addCalendarDays(getWeekStart(calendarDate), DAYS_PER_WEEK - 1);
}

export function getCalendarYear(calendarDate) {
  return Number(calendarDate.slice(0, 4));
}
