const COLOR_SCHEMES = ['light', 'dark'];
const LOCALES = {en: 'en-GB', es: 'es-ES', de: 'de-DE'};
const LARGE_FONT_SCALE = 1.3;

// An iPhone 14, and the smallest supported phone, which has no home indicator.
const DEVICES = {
  390: {height: 844, insets: {top: 47, bottom: 34}},
  320: {height: 568, insets: {top: 20, bottom: 0}},
};

const DEFAULT_VARIANT_NAMES = [
  'light-390-en',
  'dark-390-en',
  'light-320-de',
  'dark-320-de',
  'light-320-de-long',
  'light-390-de-large',
  'light-320-en',
  'dark-320-en',
  'light-390-de',
  'dark-390-de',
];

/** Parses `<light|dark>-<390|320>-<en|es|de>[-long|-large]`. */
function parseVariant(name) {
  const [colorScheme, width, language, suffix] = name.split('-');
  const isValid =
    COLOR_SCHEMES.includes(colorScheme) &&
    width in DEVICES &&
    language in LOCALES &&
    [undefined, 'long', 'large'].includes(suffix);
  if (!isValid) {
    throw new Error(
      `Variant "${name}" does not match <light|dark>-<390|320>-<en|es|de>[-long|-large].`,
    );
  }
  const {height, insets} = DEVICES[width];
  const setup = {
    name: name.slice(`${colorScheme}-`.length),
    language,
    locale: LOCALES[language],
    viewport: {width: Number(width), height},
    insets,
    hasLongNames: suffix === 'long',
    fontScale: suffix === 'large' ? LARGE_FONT_SCALE : 1,
  };
  return {colorScheme, setup};
}

/** Merges the variants that differ only in color scheme, which changes without a restart. */
function parseSetups(variantNames = DEFAULT_VARIANT_NAMES) {
  const setupsByName = new Map();
  for (const {colorScheme, setup} of variantNames.map(parseVariant)) {
    const {colorSchemes = []} = setupsByName.get(setup.name) ?? {};
    setupsByName.set(setup.name, {
      ...setup,
      colorSchemes: [...colorSchemes, colorScheme],
    });
  }
  return [...setupsByName.values()];
}

module.exports = {parseSetups};
