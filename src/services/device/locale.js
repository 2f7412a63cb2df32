/** Reads on every call, since Android changes these while the app runs. */
export function createLocale(localize) {
  return {
    getLanguages: () => [
      ...new Set(localize.getLocales().map(locale => locale.languageCode)),
    ],
    getCurrency: () => localize.getCurrencies()[0] ?? null,
    getTimeZone: () => localize.getTimeZone(),
  };
}
