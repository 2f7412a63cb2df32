// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {DEFAULT_LANGUAGE, LANGUAGES} from './languages';
import {de} from './locales/de';
import {en} from './locales/en';
import {es} from './locales/es';

export const i18n = i18next;

i18n.use(initReactI18next).init({
  resources: {en, es, de},
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Brien.
  interpolation: {escapeValue: false},
});
