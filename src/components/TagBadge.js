import {StyleSheet, View} from 'react-native';

import {radii, useTheme} from '../theme';
import {Text} from './Text';

export function TagBadge({label, tone = 'neutral'}) {
  const {color, tint} = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, {backgroundColor: tint}]}>
        <Text variant="captionStrong" style={{color}}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the badge at its text's width inside a column.
  container: {flexDirection: 'row', flexShrink: 1},
  badge: {
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
