export const TIMINGS = ['before', 'on', 'after'];

/** Splits a signed offset from the hire date into a timing and a number of days. */
export function splitDueOffset(dueOffsetDays) {
  return {
    timing: TIMINGS[Math.sign(dueOffsetDays) + 1],
    dayCount: Math.abs(dueOffsetDays),
  };
}

export function joinDueOffset({timing, dayCount}) {
  return {before: -dayCount, on: 0, after: dayCount}[timing];
}
