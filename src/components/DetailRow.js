import {isValidElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Text} from './Text';

/** A label with its value, which is text or an element. A long value wraps under the label. */
export function DetailRow({label, value}) {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      {isValidElement(value) ? (
        value
      ) : (
        <Text variant="bodyStrong" selectable style={styles.value}>
          {value === '' ? '–' : (value ?? '–')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  value: {maxWidth: '100%'},
});
