import {getCurrencyDigits} from './currencies';

const MAX_EDITABLE_DIGITS = 6;

// Constructing Intl.NumberFormat calls into the platform on Hermes, too slow to repeat per row.
const numberFormatCache = new Map();

function getNumberFormat(language, options) {
  const cacheKey = JSON.stringify([language, options]);
  if (!numberFormatCache.has(cacheKey)) {
    numberFormatCache.set(cacheKey, new Intl.NumberFormat(language, options));
  }
  return numberFormatCache.get(cacheKey);
}

const padTwoDigits = value => String(value).padStart(2, '0');

/** Formats minutes as '8:15'. */
function formatDuration(minutes) {
  const wholeMinutes = Math.round(Math.abs(minutes));
  const sign = minutes < 0 && wholeMinutes > 0 ? '-' : '';
  return `${sign}${Math.floor(wholeMinutes / 60)}:${padTwoDigits(wholeMinutes % 60)}`;
}

/** Formats elapsed seconds as '1:24:08'. A negative value, from a clock change, shows as zero. */
function formatClock(seconds) {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${formatDuration(Math.floor(wholeSeconds / 60))}:${padTwoDigits(wholeSeconds % 60)}`;
}

export function createNumberFormatters({
  language,
  t,
  currency: defaultCurrency,
}) {
  function formatNumber(
    value,
    maximumFractionDigits = 2,
    minimumFractionDigits = 0,
  ) {
    return getNumberFormat(language, {
      minimumFractionDigits,
      maximumFractionDigits,
    }).format(Number(value));
  }

  /** Formats a number for a text input: ungrouped, since a lone separator reads as the decimal one. */
  function formatEditableNumber(value, minimumFractionDigits) {
    return getNumberFormat(language, {
      useGrouping: false,
      minimumFractionDigits,
      maximumFractionDigits: MAX_EDITABLE_DIGITS,
    }).format(Number(value));
  }

  /** `amount` is a decimal string. A double keeps 15 digits, more than any amount of the API. */
  function formatMoney(amount, currency = defaultCurrency) {
    const digitCount = getCurrencyDigits(currency);
    return getNumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }).format(Number(amount));
  }

  return {
    formatNumber,
    formatEditableNumber,
    formatMoney,
    formatDuration,
    formatClock,
    formatPercent: percent =>
      t('common:units.percent', {value: formatNumber(percent, 0)}),
    formatHours: hours => t('common:units.hours', {value: formatNumber(hours)}),
    formatDays: days =>
      t('common:units.days', {
        count: Math.abs(days),
        value: formatNumber(days),
      }),
  };
}
