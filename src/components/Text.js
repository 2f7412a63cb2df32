import {Text as NativeText} from 'react-native';

import {typography, useTheme} from '../theme';

const MAX_FONT_SCALE = 2;

const DEFAULT_COLORS = {
  label: 'textSecondary',
  secondary: 'textSecondary',
  secondaryStrong: 'textSecondary',
  caption: 'textTertiary',
  captionStrong: 'textTertiary',
};

/** `variant` is a key of `typography`, and `color` a key of the theme's colors. */
export function Text({variant = 'body', color, align, style, ...textProps}) {
  const {colors} = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[colorName], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
