import {formatUtcOffset, getTimeZoneCity} from './timeZoneLabels';

it.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [-210, 'UTC−03:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

it('names a time zone after its last segment', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe(
    'Buenos Aires',
  );
});
