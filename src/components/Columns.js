import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

/** Places its children side by side at equal widths. */
export function Columns({children}) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});
