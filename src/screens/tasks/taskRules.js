import {countDaysBetween} from '../../utils/calendarDates';

export const DUE_SOON_DAYS = 7;

/** An archived task, and any task of an archived project, takes no change. */
export function isArchivedTask(task) {
  return task.archivedAt !== null || task.projectArchived;
}

export function canChangeStatus(task) {
  return task.canChangeStatus && !isArchivedTask(task);
}

/** Counted from `today` and not read from `task.overdue`, so that a cached task stays right offline. */
export function countOverdueDays(task, today) {
  if (task.status === 'done' || task.dueDate === null) {
    return 0;
  }
  return Math.max(countDaysBetween(task.dueDate, today), 0);
}

export function getDueGroup({dueDate}, today) {
  if (dueDate === null) {
    return 'undated';
  }
  if (dueDate <= today) {
    return dueDate === today ? 'today' : 'overdue';
  }
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAYS ? 'soon' : 'later';
}
