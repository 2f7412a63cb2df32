import {addCalendarDays} from '../../utils/calendarDates';
import {countMinutes, MAX_ENTRY_MINUTES} from './entryRules';

// `clock` is the result of useOrganizationTime: a form's dates and times are the organization's.

const MIDNIGHT = '00:00';

/** Returns the form values for the times of `entry`. A running timer has no `endTime`. */
export function getTimeValues({start, end}, clock) {
  const localStart = clock.toLocal(start);
  const localEnd = end && clock.toLocal(end);
  return {
    date: localStart.date,
    startTime: localStart.time,
    endTime: localEnd?.time ?? null,
    endsNextDay: Boolean(
      localEnd && localEnd.date > localStart.date && localEnd.time !== MIDNIGHT,
    ),
  };
}

/** Reports whether the times can be an overnight entry, which the member has to confirm. */
export function canEndNextDay({startTime, endTime}) {
  return endTime !== null && endTime !== MIDNIGHT && endTime <= startTime;
}

/** An unchanged field keeps its stored instant, with its seconds and its side of a clock change. */
function resolveInstant(date, time, storedInstant, clock) {
  const stored = storedInstant && clock.toLocal(storedInstant);
  return stored?.date === date && stored.time === time
    ? storedInstant
    : clock.toInstant(date, time);
}

export function buildInterval(values, storedEntry, clock) {
  const {date, startTime, endTime, endsNextDay} = values;
  const isNextDay =
    endTime === MIDNIGHT || (endsNextDay && canEndNextDay(values));
  const endDate = isNextDay ? addCalendarDays(date, 1) : date;
  return {
    start: resolveInstant(date, startTime, storedEntry?.start, clock),
    end: endTime && resolveInstant(endDate, endTime, storedEntry?.end, clock),
  };
}

/** Returns the code with which the server would refuse a finished `interval`, or null. */
export function findIntervalError(interval) {
  if (Date.parse(interval.end) <= Date.parse(interval.start)) {
    return 'end_not_after_start';
  }
  return countMinutes(interval) > MAX_ENTRY_MINUTES ? 'entry_too_long' : null;
}
