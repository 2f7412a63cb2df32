import {darkTheme, lightTheme} from './palettes';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'textTertiary',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
  'purple',
];

// The relative luminance of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexPair => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) <
    MIN_CONTRAST_RATIO
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, {colors, tones, avatarTones}) => {
  test('has readable text on the background and on surfaces', () => {
    const pairs = TEXT_COLOR_NAMES.flatMap(name => [
      [colors[name], colors.background],
      [colors[name], colors.surface],
    ]);
    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  test('has readable tones on their tints', () => {
    const pairs = [...Object.values(tones), ...avatarTones].map(
      ({color, tint}) => [color, tint],
    );
    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  test('has readable text on filled buttons and toasts', () => {
    const pairs = [
      colors.primary,
      colors.dangerFill,
      colors.inverseSurface,
    ].map(fill => [colors.onPrimary, fill]);
    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });
});
