import {differenceInMinutes} from 'date-fns';

export const MAX_ENTRY_MINUTES = 24 * 60;

export function countMinutes({start, end}) {
  return differenceInMinutes(new Date(end), new Date(start), {
    roundingMethod: 'round',
  });
}

export function getEntryName({taskTitle, note, projectName}) {
  return taskTitle ?? (note || projectName);
}

export function isRunning(entry) {
  return entry.end === null && !entry.isDeleted;
}

export function isUnsent(entry) {
  return entry.queueStatus === 'queued' || entry.queueStatus === 'refused';
}

function compareNewestFirst(first, second) {
  return Date.parse(second.start) - Date.parse(first.start);
}

/** Returns the entry that a queue record describes. The server splits and caps it when it arrives. */
export function buildQueuedEntry(record, getLocalDate) {
  const {operation, display, result} = record.items[record.items.length - 1];
  const isDeleted = operation === 'deleteTimeEntry';
  const minutes = display.end === null || isDeleted ? 0 : countMinutes(display);
  return {
    ...display,
    date: getLocalDate(display.start),
    minutes: Math.min(Math.max(minutes, 0), MAX_ENTRY_MINUTES),
    ...result,
    isDeleted,
    queueStatus: record.status,
    queueError: record.error,
  };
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
