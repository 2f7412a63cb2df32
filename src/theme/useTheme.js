import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {lightTheme} from './palettes';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `buildStyles(theme)` describes, built once per theme. */
export function createStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
