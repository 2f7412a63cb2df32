// Converts with the server's UTC offset periods, `[{from, offsetMinutes}]` oldest
// first, because some devices reject valid IANA zone names.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function getOffsetMs(periods, epochMs) {
  const startedPeriods = periods.filter(
    period => Date.parse(period.from) <= epochMs,
  );
  const period = startedPeriods[startedPeriods.length - 1] ?? periods[0];
  return (period?.offsetMinutes ?? 0) * MINUTE_MS;
}

/** Returns `{date: 'YYYY-MM-DD', time: 'HH:mm'}` for an ISO string, Date or epoch milliseconds. */
export function convertToLocal(periods, instant) {
  const epochMs = new Date(instant).getTime();
  const text = new Date(epochMs + getOffsetMs(periods, epochMs)).toISOString();
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
}

/**
 * Returns the ISO instant of a local date and time. A time that occurs twice
 * gives the earlier instant, and a skipped time moves forward by the gap.
 */
export function convertToInstant(periods, date, time) {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const candidates = [localMs - DAY_MS, localMs + DAY_MS].map(
    nearbyMs => localMs - getOffsetMs(periods, nearbyMs),
  );
  const epochMs = candidates.find(
    candidate => candidate + getOffsetMs(periods, candidate) === localMs,
  );
  return new Date(epochMs ?? candidates[0]).toISOString();
}
