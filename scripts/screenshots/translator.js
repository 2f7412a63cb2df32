const {createInstance} = require('i18next');

const {readLocale} = require('../translations/locales');

/** Returns the app's `t` for `language`, so that the steps of a shot find controls in any language. */
function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {[language]: readLocale(language)},
    defaultNS: 'common',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return i18n.t;
}

module.exports = {createTranslator};
