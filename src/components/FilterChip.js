import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createStyles, MIN_TOUCH_SIZE, radii, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Opens a choice with `onPress`. With `onClear` it is active and ends in a remove button. */
export function FilterChip({
  label,
  onPress,
  onClear,
  active = Boolean(onClear),
  accessibilityLabel,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const color = active ? 'accent' : 'textSecondary';
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, active && styles.activePill]} />
      <Touchable
        feedback="opacity"
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.button, onClear && styles.clearableButton]}>
        <Text
          variant="secondaryStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}>
          {label}
        </Text>
        {onClear ? null : <Icon name="chevron-down" size={15} color={color} />}
      </Touchable>
      {onClear ? (
        <Touchable
          feedback="opacity"
          aria-label={t('common:labels.clear', {name: label})}
          onPress={() => onClear()}
          style={styles.clearButton}>
          <Icon name="x" size={15} color={color} />
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  chip: {flexDirection: 'row', alignSelf: 'flex-start'},
  pill: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activePill: {
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  clearableButton: {paddingRight: 0},
  label: {maxWidth: 200},
  clearButton: {
    width: MIN_TOUCH_SIZE,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
}));
