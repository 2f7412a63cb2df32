import {differenceInMinutes, format} from 'date-fns';
import {de} from 'date-fns/locale/de';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';

import {countDaysBetween, parseCalendarDate} from './calendarDates';

// The patterns use date-fns locale data, since Hermes lacks formatRange and RelativeTimeFormat.
const CONVENTIONS = {
  en: {
    locale: enGB,
    day: 'd',
    short: 'd MMM',
    long: 'd MMMM',
    shortYear: ' yyyy',
    longYear: ' yyyy',
  },
  es: {
    locale: es,
    day: 'd',
    short: 'd MMM',
    long: "d 'de' MMMM",
    shortYear: ' yyyy',
    longYear: " 'de' yyyy",
  },
  de: {
    locale: de,
    day: 'd.',
    short: 'd. MMM',
    long: 'd. MMMM',
    shortYear: ' yyyy',
    longYear: ' yyyy',
  },
};

const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;

function getPatterns(conventions, includesYear) {
  const short = conventions.short + (includesYear ? conventions.shortYear : '');
  const long = conventions.long + (includesYear ? conventions.longYear : '');
  return {
    day: conventions.day,
    dayMonth: conventions.short,
    short,
    long,
    weekdayShort: `EEE, ${short}`,
    weekdayLong: `EEEE, ${long}`,
    full: conventions.long + conventions.longYear,
    weekday: 'EEEE',
    weekdayAbbreviated: 'ccc',
    weekdayNarrow: 'ccccc',
    month: 'LLLL',
    monthAbbreviated: 'LLL',
    monthYearAbbreviated: 'LLL yyyy',
    monthYear: `LLLL${conventions.longYear}`,
  };
}

const getYear = calendarDate => calendarDate.slice(0, 4);
const getYearMonth = calendarDate => calendarDate.slice(0, 7);
const capitalizeText = text => text.charAt(0).toUpperCase() + text.slice(1);

/** `toLocal(instant)` returns the organization's `{date, time}`; `today` is its calendar date. */
export function createDateFormatters({language, t, today, toLocal}) {
  const conventions = CONVENTIONS[language] ?? CONVENTIONS.en;

  function applyStyle(calendarDate, style, includesYear) {
    const pattern = getPatterns(conventions, includesYear)[style];
    return format(parseCalendarDate(calendarDate), pattern, {
      locale: conventions.locale,
    });
  }

  function formatDate(calendarDate, style = 'short') {
    return applyStyle(
      calendarDate,
      style,
      getYear(calendarDate) !== getYear(today),
    );
  }

  /** For a heading or label. Spanish writes weekdays and months in lower case inside a sentence. */
  function formatDateTitle(calendarDate, style) {
    return capitalizeText(formatDate(calendarDate, style));
  }

  function formatDateRange(from, to, style = 'long') {
    if (from === to) {
      return formatDate(
        from,
        style === 'long' ? 'weekdayLong' : 'weekdayShort',
      );
    }
    if (getYear(from) !== getYear(to)) {
      return `${applyStyle(from, 'short', true)} – ${applyStyle(to, 'short', true)}`;
    }
    const fromStyle = getYearMonth(from) === getYearMonth(to) ? 'day' : style;
    return `${applyStyle(from, fromStyle, false)} – ${formatDate(to, style)}`;
  }

  function describeDay(calendarDate) {
    const dayOffset = countDaysBetween(today, calendarDate);
    if (dayOffset === 0) {
      return t('common:relative.today');
    }
    if (dayOffset === 1) {
      return t('common:relative.tomorrow');
    }
    if (dayOffset === -1) {
      return t('common:relative.yesterday');
    }
    const isInPastWeek = dayOffset < 0 && dayOffset > -DAYS_PER_WEEK;
    return formatDate(calendarDate, isInPastWeek ? 'weekday' : 'short');
  }

  function formatRelativeDay(calendarDate, {capitalize = false} = {}) {
    const text = describeDay(calendarDate);
    return capitalize ? capitalizeText(text) : text;
  }

  const getLocalDate = instant => toLocal(instant).date;
  const formatTime = instant => toLocal(instant).time;

  function formatTimeAgo(instant, now = Date.now()) {
    const minuteCount = differenceInMinutes(now, instant);
    if (minuteCount < 1) {
      return t('common:relative.justNow');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
      return t('common:relative.minutesAgo', {minutes: minuteCount});
    }
    if (getLocalDate(instant) === today) {
      return t('common:relative.hoursAgo', {
        hours: Math.floor(minuteCount / MINUTES_PER_HOUR),
      });
    }
    return describeDay(getLocalDate(instant));
  }

  return {
    formatDate,
    formatDateTitle,
    formatDateRange,
    formatRelativeDay,
    getLocalDate,
    formatTime,
    formatTimeRange: (start, end) =>
      `${formatTime(start)} – ${formatTime(end)}`,
    formatDateTime: instant =>
      `${formatDate(getLocalDate(instant))}, ${formatTime(instant)}`,
    formatTimeAgo,
  };
}
