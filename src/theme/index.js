export {ThemeProvider} from './ThemeProvider';
export {
  CARD_PADDING,
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from './tokens';
export {useNavigationTheme} from './useNavigationTheme';
export {createStyles, useTheme} from './useTheme';
