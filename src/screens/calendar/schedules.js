export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** It applies on the dates that precede every stored schedule. */
export const DEFAULT_SCHEDULE = {weekdays: [1, 2, 3, 4, 5], hoursPerDay: 8};

/** Returns the schedule in force on `date`. `schedules` is ordered oldest first. */
export function findScheduleOn(schedules, date) {
  const startedSchedules = schedules.filter(
    ({effectiveFrom}) => effectiveFrom <= date,
  );
  return startedSchedules[startedSchedules.length - 1] ?? DEFAULT_SCHEDULE;
}
