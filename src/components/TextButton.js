import {StyleSheet} from 'react-native';

import {DISABLED_OPACITY, MIN_TOUCH_SIZE, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useOnlinePress} from './useOnlinePress';

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  disabled,
  onlineOnly,
  accessibilityLabel,
  style,
}) {
  const {isBlocked, pressProps} = useOnlinePress({onPress, onlineOnly});
  const contentColor = isBlocked ? 'textTertiary' : color;
  return (
    <Touchable
      feedback="opacity"
      disabled={disabled}
      aria-label={accessibilityLabel}
      style={[styles.button, disabled && styles.disabled, style]}
      {...pressProps}>
      {icon ? <Icon name={icon} size={16} color={contentColor} /> : null}
      <Text variant="label" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  disabled: {opacity: DISABLED_OPACITY},
  label: {flexShrink: 1},
});
