import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Text} from './Text';
import {TextButton} from './TextButton';

/** `action` holds TextButton props. */
export function SectionHeader({title, action}) {
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action ? <TextButton {...action} style={styles.action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1},
  // The 44-point touch area extends into the gaps above and below the 18-point line.
  action: {maxWidth: '60%', marginVertical: -13},
});
