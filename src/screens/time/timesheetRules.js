import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekEnd,
} from '../../utils/calendarDates';

export function isInWeek(date, weekStart) {
  return date >= weekStart && date <= getWeekEnd(weekStart);
}

export function isLockedStatus(status) {
  return status === 'submitted' || status === 'approved';
}

function sumMinutes(entries) {
  return entries.reduce((total, entry) => total + entry.minutes, 0);
}

function sumByProject(entries) {
  const totals = new Map();
  for (const {projectId, projectName, minutes} of entries) {
    const earlierMinutes = totals.get(projectId)?.minutes ?? 0;
    totals.set(projectId, {
      projectId,
      projectName,
      minutes: earlierMinutes + minutes,
    });
  }
  return [...totals.values()].sort(
    (first, second) => second.minutes - first.minutes,
  );
}

/**
 * Returns `timesheet` with the totals of `entries`, so that queued time counts
 * at once. `timesheet` is undefined for a week that is not cached.
 */
export function applyEntryTotals(timesheet, weekStart, entries) {
  const countedEntries = entries.filter(
    entry => entry.minutes > 0 && !entry.isDeleted,
  );
  const days = Array.from({length: DAYS_PER_WEEK}, (_, index) => {
    const date = addCalendarDays(weekStart, index);
    const minutes = sumMinutes(
      countedEntries.filter(entry => entry.date === date),
    );
    return {...timesheet?.days[index], date, minutes};
  });
  return {
    ...timesheet,
    weekStart,
    days,
    projects: sumByProject(countedEntries),
    totalMinutes: sumMinutes(countedEntries),
  };
}
