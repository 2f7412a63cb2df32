export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {
  badge: 6,
  control: 10,
  container: 12,
  sheet: 16,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const CARD_PADDING = 14;
export const DISABLED_OPACITY = 0.45;

// Android selects a font by file name, so each weight is a family and no style sets fontWeight.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return {fontFamily, fontSize, lineHeight, letterSpacing};
}

function createFigureStyle(...measures) {
  return {...createTextStyle(...measures), fontVariant: ['tabular-nums']};
}

export const typography = {
  display: createTextStyle(fonts.bold, 28, 34, -0.5),
  pageTitle: createTextStyle(fonts.bold, 24, 30, -0.3),
  tabTitle: createTextStyle(fonts.bold, 20, 26, -0.2),
  header: createTextStyle(fonts.semiBold, 17, 22),
  title: createTextStyle(fonts.semiBold, 15, 20),
  bodyStrong: createTextStyle(fonts.medium, 15, 20),
  body: createTextStyle(fonts.regular, 15, 21),
  label: createTextStyle(fonts.semiBold, 13, 18),
  secondaryStrong: createTextStyle(fonts.medium, 13, 18),
  secondary: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.medium, 12, 16),
  caption: createTextStyle(fonts.regular, 12, 16),
  tabLabel: createTextStyle(fonts.medium, 11, 14),
  figureLarge: createFigureStyle(fonts.semiBold, 26, 32, -0.3),
  figure: createFigureStyle(fonts.semiBold, 22, 28, -0.2),
  metric: createFigureStyle(fonts.semiBold, 20, 26, -0.2),
  number: createFigureStyle(fonts.regular, 15, 20),
};
