import {addMinutes} from 'date-fns';

import {addCalendarDays} from '../../utils/calendarDates';
import {
  countMinutes,
  isRunning,
  isUnsent,
  MAX_ENTRY_MINUTES,
} from './entryRules';

function compareNewestFirst(first, second) {
  return Date.parse(second.start) - Date.parse(first.start);
}

/** Returns `[{date, start, end, minutes}]`, one per date, rounded as on the server so that they add up. */
function splitAtMidnights({start, end}, clock) {
  const countMinutesUntil = instant => countMinutes({start, end: instant});
  const segments = [];
  let segmentStart = start;
  let {date} = clock.toLocal(start);
  do {
    const nextDate = addCalendarDays(date, 1);
    const midnight = clock.toInstant(nextDate, '00:00');
    const segmentEnd = Date.parse(midnight) < Date.parse(end) ? midnight : end;
    const minutes =
      countMinutesUntil(segmentEnd) - countMinutesUntil(segmentStart);
    segments.push({date, start: segmentStart, end: segmentEnd, minutes});
    segmentStart = segmentEnd;
    date = nextDate;
  } while (segmentStart !== end);
  return segments;
}

/** Returns the times with which the server will store `interval`: not negative, and cut at 24 hours. */
function capInterval(interval) {
  const {start} = interval;
  const minutes = countMinutes(interval);
  if (minutes > MAX_ENTRY_MINUTES) {
    const end = addMinutes(new Date(start), MAX_ENTRY_MINUTES).toISOString();
    return {end, minutes: MAX_ENTRY_MINUTES, needsReview: true};
  }
  return minutes < 0 ? {end: start, minutes: 0} : {minutes};
}

/** Returns the entry that a queue record describes. `clock` is the result of useOrganizationTime. */
export function buildQueuedEntry(record, clock) {
  const {operation, display, result} = record.items[record.items.length - 1];
  const entry = {
    ...display,
    date: clock.toLocal(display.start).date,
    ...(display.end === null ? {minutes: 0} : capInterval(display)),
    ...result,
    isDeleted: operation === 'deleteTimeEntry',
    queueStatus: record.status,
    queueError: record.error,
  };
  const isMultiDay =
    entry.end !== null && splitAtMidnights(entry, clock).length > 1;
  return {...entry, isMultiDay};
}

/** Returns the rows of a queued `entry`, one per date. Each row of a split entry has it as `wholeEntry`. */
export function listDayRows(entry, clock) {
  if (!entry.isMultiDay || entry.queueStatus === 'refused' || entry.isDeleted) {
    return [entry];
  }
  return splitAtMidnights(entry, clock).map((segment, index) => ({
    ...entry,
    ...segment,
    id: index === 0 ? entry.id : `${entry.id}:${segment.date}`,
    wholeEntry: entry,
  }));
}

/** Returns `serverEntries` with the `queuedEntries` that satisfy `isListed` in their place, newest first. */
export function mergeEntries(
  serverEntries,
  queuedEntries,
  isListed = () => true,
) {
  const queuedIds = new Set(queuedEntries.map(entry => entry.id));
  return [
    ...serverEntries.filter(entry => !queuedIds.has(entry.id)),
    ...queuedEntries.filter(
      entry => isListed(entry) && (!entry.isDeleted || isUnsent(entry)),
    ),
  ].sort(compareNewestFirst);
}

/** Applies the queue to the server's timer. Of two running timers the later one wins, as on the server. */
export function deriveTimer(serverTimer, queuedEntries, today) {
  const serverEntries = [serverTimer?.running, serverTimer?.lastEntry].filter(
    Boolean,
  );
  const entries = mergeEntries(serverEntries, queuedEntries);
  const canResume = entry =>
    entry.end !== null &&
    !entry.isDeleted &&
    entry.queueStatus !== 'refused' &&
    entry.date <= today;
  return {
    running: entries.find(isRunning) ?? null,
    lastEntry: entries.find(canResume) ?? null,
  };
}
