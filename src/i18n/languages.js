export const DEFAULT_LANGUAGE = 'en';

// A language is named in itself, so that a reader finds it whatever language is active.
export const LANGUAGE_NAMES = {en: 'English', es: 'Español', de: 'Deutsch'};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** Returns the first of `preferredLanguages` that the app is translated into. */
export function selectLanguage(preferredLanguages) {
  return (
    preferredLanguages.find(language => LANGUAGES.includes(language)) ??
    DEFAULT_LANGUAGE
  );
}
