import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {CardFillContext} from './Card';
import {Stack} from './Stack';

export function splitIntoPairs(items) {
  return items.flatMap((item, index) =>
    index % 2 === 0 ? [items.slice(index, index + 2)] : [],
  );
}

/** A two-column grid in which the cards of one row have the same height. */
export function Grid({children}) {
  return (
    <CardFillContext.Provider value>
      <Stack gap="md">
        {splitIntoPairs(Children.toArray(children)).map(([left, right]) => (
          <View key={left.key} style={styles.row}>
            <View style={styles.cell}>{left}</View>
            <View style={styles.cell}>{right}</View>
          </View>
        ))}
      </Stack>
    </CardFillContext.Provider>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  cell: {flex: 1},
});
