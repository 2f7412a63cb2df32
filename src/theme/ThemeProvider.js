import Feather from '@react-native-vector-icons/feather/static';
import {useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from 'react-native-paper';

import {darkTheme, lightTheme} from './palettes';
import {fonts} from './tokens';
import {ThemeContext} from './useTheme';

const paperSettings = {
  icon: ({name, color, size}) => (
    <Feather name={name} color={color} size={size} />
  ),
};

function createPaperTheme({isDark, colors}) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {fontFamily: fonts.regular, fontWeight: 'normal'},
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      error: colors.danger,
    },
  };
}

export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeContext.Provider>
  );
}
