import {StyleSheet, View} from 'react-native';

import {DISABLED_OPACITY, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useOfflineReason} from './useOfflineReason';

function ItemContent({
  title,
  titleLines = 2,
  subtitle,
  subtitleColor,
  icon,
  iconColor,
  destructive,
  leading,
  value,
  trailing,
  chevron,
  children,
}) {
  return (
    <>
      {icon ? (
        <Icon name={icon} color={destructive ? 'danger' : iconColor} />
      ) : (
        leading
      )}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={destructive ? 'danger' : 'text'}
          numberOfLines={titleLines || undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.children}>{children}</View> : null}
      </View>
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
    </>
  );
}

/**
 * A row of a ListSection or PagedList. `leading` and `trailing` are passive. Buttons go in
 * `leadingControl` and `control`, outside the row's own touch area, where screen readers reach them.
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
  ...content
}) {
  const offlineReason = useOfflineReason(onlineOnly);
  const isDisabled = disabled || offlineReason !== null;
  const style = [
    styles.item,
    leadingControl && styles.afterControl,
    control && styles.beforeControl,
    isDisabled && styles.disabled,
  ];
  const itemContent = (
    <ItemContent
      {...content}
      subtitle={offlineReason ?? content.subtitle}
      chevron={
        content.chevron ?? Boolean(onPress && !content.trailing && !control)
      }
    />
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
          {itemContent}
        </Touchable>
      ) : (
        <View accessible aria-disabled={isDisabled || undefined} style={style}>
          {itemContent}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  afterControl: {paddingLeft: 0},
  beforeControl: {paddingRight: spacing.sm},
  disabled: {opacity: DISABLED_OPACITY},
  texts: {flex: 1},
  children: {marginTop: spacing.sm},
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
