import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsNarrow} from './useIsNarrow';
import {useOfflineReason} from './useOfflineReason';

// A disabled row turns grey and does not fade, so that its reason stays readable.
function getStateColor({isDisabled, destructive}) {
  if (isDisabled) {
    return 'textTertiary';
  }
  return destructive ? 'danger' : undefined;
}

function ItemLine({
  title,
  titleLines,
  subtitle,
  subtitleColor,
  icon,
  iconColor,
  destructive,
  leading,
  badge,
  value,
  trailing,
  chevron,
  isDisabled,
}) {
  const isNarrow = useIsNarrow();
  const stateColor = getStateColor({isDisabled, destructive});
  return (
    <View style={styles.line}>
      {icon ? <Icon name={icon} color={stateColor ?? iconColor} /> : leading}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={stateColor}
          numberOfLines={titleLines || undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {badge && isNarrow ? (
          <View style={styles.badgeBelow}>{badge}</View>
        ) : null}
      </View>
      {badge && !isNarrow ? <View style={styles.trailing}>{badge}</View> : null}
      {value === undefined || value === null ? null : (
        <Text
          variant="number"
          color="textSecondary"
          align="right"
          style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {chevron ? (
        <Icon
          name="chevron-right"
          size={18}
          color="textTertiary"
          style={styles.chevron}
        />
      ) : null}
    </View>
  );
}

/**
 * A row of a ListSection or PagedList. `leading`, `trailing` and `badge` are passive, and `badge`
 * moves under the subtitle on a narrow screen. Buttons go in `leadingControl` and `control`,
 * outside the row's own touch area, where screen readers reach them.
 */
export function ListItem({
  onPress,
  disabled = false,
  onlineOnly,
  leadingControl,
  control,
  accessibilityLabel,
  touchableProps,
  testID,
  children,
  ...line
}) {
  const offlineReason = useOfflineReason(onlineOnly);
  const isDisabled = disabled || offlineReason !== null;
  const style = [
    styles.item,
    leadingControl && styles.afterControl,
    control && styles.beforeControl,
  ];
  const hasChevron =
    line.chevron ??
    Boolean(onPress && !line.trailing && !line.badge && !control && !children);
  const content = (
    <>
      <ItemLine
        // A row that opens nothing is the only place to read its title, so it shows all of it.
        titleLines={onPress ? 2 : 0}
        {...line}
        subtitle={offlineReason ?? line.subtitle}
        chevron={hasChevron && !isDisabled}
        isDisabled={isDisabled}
      />
      {children ? <View style={styles.children}>{children}</View> : null}
    </>
  );

  return (
    <View style={styles.row} testID={testID}>
      {leadingControl ? (
        <View style={styles.leadingControl}>{leadingControl}</View>
      ) : null}
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          disabled={isDisabled}
          aria-label={accessibilityLabel}
          style={style}
          {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-disabled={isDisabled || undefined} style={style}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  item: {
    flex: 1,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  afterControl: {paddingLeft: 0},
  beforeControl: {paddingRight: spacing.sm},
  texts: {flex: 1},
  children: {marginTop: spacing.sm, marginBottom: 2},
  badgeBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  value: {maxWidth: '45%'},
  trailing: {
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  chevron: {marginHorizontal: -spacing.xs},
  leadingControl: {paddingLeft: spacing.xs},
  control: {maxWidth: '45%', paddingRight: spacing.md},
});
