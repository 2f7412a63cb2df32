import {useMemo} from 'react';

import {fonts} from './tokens';
import {useTheme} from './useTheme';

const navigationFonts = {
  regular: {fontFamily: fonts.regular},
  medium: {fontFamily: fonts.medium},
  bold: {fontFamily: fonts.semiBold},
  heavy: {fontFamily: fonts.bold},
};

export function useNavigationTheme() {
  const {isDark, colors} = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: navigationFonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
}
