import {ActivityIndicator, View} from 'react-native';

import {
  CONTROL_HEIGHT,
  createStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsNarrow} from './useIsNarrow';
import {useOfflineReason} from './useOfflineReason';

const VARIANT_COLORS = {
  primary: {background: 'primary', border: 'primary', content: 'onPrimary'},
  secondary: {background: 'surface', border: 'border', content: 'text'},
  destructive: {background: 'surface', border: 'border', content: 'danger'},
  danger: {
    background: 'dangerFill',
    border: 'dangerFill',
    content: 'onPrimary',
  },
};

/**
 * `onlineOnly` disables the button offline and prints the reason under it.
 * `onlineOnly="silent"` omits the reason, for a button beside one that shows it.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  disabledReason,
  onlineOnly = false,
  compact = false,
  accessibilityLabel,
  testID,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const offlineReason = useOfflineReason(onlineOnly);
  const isDisabled = disabled || offlineReason !== null;
  const reason = disabled
    ? disabledReason
    : onlineOnly !== 'silent' && offlineReason;
  // On a narrow screen, an added spinner would break the label inside a word.
  const isLabelHidden = useIsNarrow() && busy && !icon;
  const {background, border, content} = VARIANT_COLORS[variant];

  return (
    <View style={styles.container}>
      <Touchable
        onPress={() => onPress()}
        disabled={isDisabled || busy}
        aria-busy={busy}
        aria-label={accessibilityLabel ?? (isLabelHidden ? label : undefined)}
        testID={testID}
        style={[
          styles.button,
          compact && styles.compact,
          {backgroundColor: colors[background], borderColor: colors[border]},
          isDisabled && styles.disabled,
        ]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[content]} />
        ) : null}
        {icon && !busy ? <Icon name={icon} size={18} color={content} /> : null}
        {isLabelHidden ? null : (
          <Text
            variant="title"
            color={content}
            align="center"
            style={styles.label}>
            {label}
          </Text>
        )}
      </Touchable>
      {reason ? (
        <Text variant="caption" align="center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: {gap: 6},
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xl},
  disabled: {opacity: DISABLED_OPACITY},
  label: {flexShrink: 1},
}));
