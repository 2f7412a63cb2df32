import {addMonths, eachWeekOfInterval} from 'date-fns';

import {
  addCalendarDays,
  DAYS_PER_WEEK,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDates';
import {getPresetRange} from '../../utils/dateRanges';

/** Returns `{from, to}` of the month that lies `monthOffset` months after the month of `date`. */
export function getMonthRange(date, monthOffset = 0) {
  const shifted = addMonths(parseCalendarDate(date), monthOffset);
  const {from, to} = getPresetRange('thisMonth', toCalendarDate(shifted));
  return {from, to};
}

/** Returns the weeks that cover a range, each as its seven dates from Monday to Sunday. */
export function listWeeks({from, to}) {
  const interval = {start: parseCalendarDate(from), end: parseCalendarDate(to)};
  return eachWeekOfInterval(interval, {weekStartsOn: 1}).map(monday =>
    Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) =>
      addCalendarDays(toCalendarDate(monday), dayIndex),
    ),
  );
}
