const COLOR_SCHEMES = ['light', 'dark'];
const LOCALES = {en: 'en-GB', es: 'es-ES', de: 'de-DE'};

// An iPhone 14, and the smallest supported phone, which has no home indicator.
const DEVICES = {
  390: {height: 844, insets: {top: 47, bottom: 34}},
  320: {height: 568, insets: {top: 20, bottom: 0}},
};

const DEFAULT_VARIANT_NAMES = ['light-390-en', 'dark-320-de'];

const ALL_VARIANT_NAMES = COLOR_SCHEMES.flatMap(colorScheme =>
  Object.keys(DEVICES).flatMap(width =>
    ['en', 'de'].map(language => `${colorScheme}-${width}-${language}`),
  ),
);

/** Parses `<light|dark>-<390|320>-<en|es|de>[-long]`; `long` lengthens every name. */
function parseVariant(name) {
  const [colorScheme, width, language, suffix] = name.split('-');
  const isValid =
    COLOR_SCHEMES.includes(colorScheme) &&
    width in DEVICES &&
    language in LOCALES &&
    [undefined, 'long'].includes(suffix);
  if (!isValid) {
    throw new Error(
      `Variant "${name}" does not match <light|dark>-<390|320>-<en|es|de>[-long].`,
    );
  }
  const {height, insets} = DEVICES[width];
  return {
    name,
    language,
    insets,
    hasLongNames: suffix === 'long',
    contextOptions: {
      colorScheme,
      locale: LOCALES[language],
      viewport: {width: Number(width), height},
    },
  };
}

function parseVariants(names = DEFAULT_VARIANT_NAMES) {
  const allNames = [...ALL_VARIANT_NAMES, 'light-320-de-long'];
  return (names.includes('all') ? allNames : names).map(parseVariant);
}

module.exports = {parseVariants};
