import {createDateFormatters} from './dateFormatters';
import {createNumberFormatters} from './numberFormatters';

const TODAY = '2027-03-11';

// Hermes lacks these, or implements them on one platform only.
const UNSUPPORTED_INTL_MEMBERS = [
  [Intl, 'PluralRules'],
  [Intl, 'RelativeTimeFormat'],
  [Intl, 'ListFormat'],
  [Intl, 'DisplayNames'],
  [Intl, 'Locale'],
  [Intl, 'Segmenter'],
  [Intl, 'supportedValuesOf'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
  [Intl.DateTimeFormat.prototype, 'formatToParts'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
].map(([owner, name]) => ({
  owner,
  name,
  descriptor: Object.getOwnPropertyDescriptor(owner, name),
}));

let hermesI18n;

beforeAll(() => {
  UNSUPPORTED_INTL_MEMBERS.forEach(({owner, name}) => delete owner[name]);
  // A fresh copy of the module installs its PluralRules polyfill, as it does on a phone.
  jest.isolateModules(() => {
    hermesI18n = require('../i18n').i18n;
  });
});

afterAll(() => {
  UNSUPPORTED_INTL_MEMBERS.forEach(({owner, name, descriptor}) =>
    Object.defineProperty(owner, name, descriptor),
  );
});

function createFormatters(language = 'en') {
  const t = hermesI18n.getFixedT(language);
  const toLocal = instant => ({
    date: instant.slice(0, 10),
    time: instant.slice(11, 16),
  });
  return {
    ...createDateFormatters({language, t, today: TODAY, toLocal}),
    ...createNumberFormatters({language, t, currency: 'EUR'}),
  };
}

test.each([
  ['en', '2027-03-22', 'short', '22 Mar'],
  ['en', '2026-12-30', 'short', '30 Dec 2026'],
  ['en', '2027-03-22', 'weekdayShort', 'Mon, 22 Mar'],
  ['en', '2027-03-01', 'monthYear', 'March 2027'],
  ['es', '2027-03-12', 'weekdayLong', 'viernes, 12 de marzo'],
  ['es', '2027-03-12', 'full', '12 de marzo de 2027'],
  ['de', '2027-03-12', 'weekdayLong', 'Freitag, 12. März'],
])(
  'formatDate in %s shows %s in the style %s as %j',
  (language, date, style, expected) => {
    expect(createFormatters(language).formatDate(date, style)).toBe(expected);
  },
);

test('formatDateTitle capitalizes a Spanish month', () => {
  expect(createFormatters('es').formatDateTitle(TODAY, 'monthYear')).toBe(
    'Marzo de 2027',
  );
});

test.each([
  ['en', '2027-03-22', '2027-03-26', '22 – 26 March'],
  ['en', '2027-03-29', '2027-04-02', '29 March – 2 April'],
  ['en', '2026-12-30', '2027-01-05', '30 Dec 2026 – 5 Jan 2027'],
  ['en', '2028-03-22', '2028-03-26', '22 – 26 March 2028'],
  ['en', '2027-03-12', '2027-03-12', 'Friday, 12 March'],
  ['es', '2027-03-22', '2027-03-26', '22 – 26 de marzo'],
  ['de', '2027-03-22', '2027-03-26', '22. – 26. März'],
])(
  'formatDateRange in %s shows %s to %s as %j',
  (language, from, to, expected) => {
    expect(createFormatters(language).formatDateRange(from, to)).toBe(expected);
  },
);

test.each([
  ['2027-03-11', 'today'],
  ['2027-03-12', 'tomorrow'],
  ['2027-03-10', 'yesterday'],
  ['2027-03-05', 'Friday'],
  ['2027-03-04', '4 Mar'],
  ['2027-03-16', '16 Mar'],
])('formatRelativeDay shows %s as %j', (date, expected) => {
  expect(createFormatters().formatRelativeDay(date)).toBe(expected);
});

test.each([
  ['2027-03-11T12:00:30Z', 'just now'],
  ['2027-03-11T11:55:00Z', '5 min ago'],
  ['2027-03-11T09:10:00Z', '2 h ago'],
  ['2027-03-10T23:00:00Z', 'yesterday'],
])('formatTimeAgo at noon shows %s as %j', (instant, expected) => {
  expect(
    createFormatters().formatTimeAgo(instant, '2027-03-11T12:00:00Z'),
  ).toBe(expected);
});

test.each([
  ['en', '14.5', 'EUR', '€14.50'],
  ['de', '1234.5', 'EUR', '1.234,50\u00a0€'],
  ['en', '1500', 'JPY', '¥1,500'],
  ['en', '1.234', 'KWD', 'KWD\u00a01.234'],
])(
  'formatMoney in %s shows %s %s as %j',
  (language, amount, currency, expected) => {
    expect(createFormatters(language).formatMoney(amount, currency)).toBe(
      expected,
    );
  },
);

test.each([
  ['en', 1, '1 day'],
  ['en', 0.5, '0.5 days'],
  ['es', 2, '2 días'],
  ['de', 14.5, '14,5 Tage'],
])('formatDays in %s shows %d as %j', (language, days, expected) => {
  expect(createFormatters(language).formatDays(days)).toBe(expected);
});

test.each([
  [495, '8:15'],
  [1545, '25:45'],
  [59.6, '1:00'],
  [-5, '-0:05'],
])('formatDuration shows %d minutes as %j', (minutes, expected) => {
  expect(createFormatters().formatDuration(minutes)).toBe(expected);
});

test.each([
  [5048, '1:24:08'],
  [-3, '0:00:00'],
])('formatClock shows %d seconds as %j', (seconds, expected) => {
  expect(createFormatters().formatClock(seconds)).toBe(expected);
});

test('formatEditableNumber omits the group separator', () => {
  expect(createFormatters('de').formatEditableNumber('1500', 0)).toBe('1500');
});
