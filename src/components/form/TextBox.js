import {useContext, useEffect, useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {
  fonts,
  MIN_TOUCH_SIZE,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import {RevealFieldContext} from '../FieldScrollView';
import {useBoxStyles} from './useBoxStyles';

/** A styled TextInput with no form state. It keeps itself above the keyboard while focused. */
export function TextBox({
  leading,
  trailing,
  isInvalid,
  disabled,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const {colors, isDark} = useTheme();
  const boxStyles = useBoxStyles();
  const revealField = useContext(RevealFieldContext);
  const boxRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    revealField(boxRef.current);
    return () => revealField(null);
  }, [isFocused, revealField]);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      ref={boxRef}
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
        disabled && boxStyles.disabled,
      ]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        multiline={multiline}
        readOnly={disabled}
        onFocus={handleFocus}
        onBlur={handleBlur}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[
          styles.input,
          multiline && styles.multiline,
          {color: disabled ? colors.textSecondary : colors.text},
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  leading: {paddingLeft: spacing.md, marginRight: -spacing.xs},
  // A line height would push the text of a single-line input off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
