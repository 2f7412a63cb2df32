const CURRENCY_BY_COUNTRY = {
  DE: 'EUR',
  ES: 'EUR',
  GB: 'GBP',
  MX: 'MXN',
  US: 'USD',
};

/** Stands in for react-native-localize. `languages` holds BCP 47 tags. */
export function createFakeLocalize({languages, timeZone, currency}) {
  const country = new Intl.Locale(languages[0]).maximize().region;

  return {
    getLocales: () =>
      languages.map(languageTag => ({
        languageTag,
        languageCode: languageTag.split('-')[0],
      })),
    getCurrencies: () => [currency ?? CURRENCY_BY_COUNTRY[country] ?? 'USD'],
    getTimeZone: () => timeZone,
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(languages[0], {
        hour: 'numeric',
      }).resolvedOptions().hour12,
  };
}
