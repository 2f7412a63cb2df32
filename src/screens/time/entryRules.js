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
