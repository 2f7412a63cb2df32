export const DEFAULT_LANGUAGE = 'en';

// A language is named in itself, so that a reader finds it whatever language is active.
export const LANGUAGE_NAMES = {en: 'English', es: 'Español', de: 'Deutsch'};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
