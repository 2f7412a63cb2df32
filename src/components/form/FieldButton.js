import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import {MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame} from './FieldFrame';
import {useBoxStyles} from './useBoxStyles';

/** A labelled box that shows `text` and opens a picker. `children` hold that picker. */
export function FieldButton({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  disabled,
  children,
  ...frameProps
}) {
  const {t} = useTranslation();
  const boxStyles = useBoxStyles();
  const {label, error} = frameProps;
  const shownText = text || (placeholder ?? t('common:labels.choose'));
  const isClearable = Boolean(text && onClear && !disabled);
  const enabledColor = text ? 'text' : 'textTertiary';

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <FieldFrame {...frameProps}>
        <View
          style={[
            boxStyles.box,
            error && boxStyles.invalid,
            disabled && boxStyles.disabled,
          ]}>
          <Touchable
            aria-label={`${label}, ${shownText}`}
            accessibilityHint={error}
            disabled={disabled}
            onPress={openPicker}
            style={[styles.button, isClearable && styles.clearableButton]}>
            <Text
              color={disabled ? 'textSecondary' : enabledColor}
              numberOfLines={2}
              style={styles.text}>
              {shownText}
            </Text>
            {isClearable ? null : (
              <Icon name={icon} size={17} color="textTertiary" />
            )}
          </Touchable>
          {isClearable ? (
            <IconButton
              icon="x"
              size={17}
              color="textTertiary"
              label={t('common:labels.clear', {name: label})}
              onPress={onClear}
            />
          ) : null}
        </View>
      </FieldFrame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control - 1,
  },
  clearableButton: {paddingRight: 0},
  text: {flex: 1},
});
