/** Reads on every call, since Android changes these while the app runs. */
export function createLocale(localize) {
  return {
    getLanguages: () => [
      ...new Set(localize.getLocales().map(locale => locale.languageCode)),
    ],
    getLanguageTags: () =>
      localize.getLocales().map(locale => locale.languageTag),
    getCountry: () => localize.getCountry(),
    getCurrency: () => localize.getCurrencies()[0] ?? null,
    getTimeZone: () => localize.getTimeZone(),
    uses24HourClock: () => localize.uses24HourClock(),
  };
}
