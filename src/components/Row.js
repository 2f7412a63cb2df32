import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

/** A row whose `gap` is a key of `spacing`. Wrapped lines are at most `spacing.sm` apart. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...viewProps
}) {
  const layout = {
    columnGap: spacing[gap],
    rowGap: Math.min(spacing[gap], spacing.sm),
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      style={[styles.row, wrap && styles.wrap, layout, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
