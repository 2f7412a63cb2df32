function padToTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimeZoneCity(name) {
  return name.split('/').pop().replace(/_/g, ' ');
}

/** Returns "UTC+05:30" for 330. */
export function formatUtcOffset(offsetMinutes) {
  const sign = offsetMinutes < 0 ? '−' : '+';
  const minutes = Math.abs(offsetMinutes);
  return `UTC${sign}${padToTwoDigits(Math.floor(minutes / 60))}:${padToTwoDigits(minutes % 60)}`;
}
