import {StyleSheet, View} from 'react-native';

import {radii, useTheme} from '../theme';
import {Text} from './Text';
import {getEnumTone, useEnums} from './useEnums';

/** A dot with a word. Takes an enum's `kind` and `value`, or an explicit `label` and `tone`. */
export function StatusLabel({
  kind,
  value,
  label,
  tone = getEnumTone(kind, value),
}) {
  const {color} = useTheme().tones[tone];
  const {getEnumLabel} = useEnums();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, {backgroundColor: color}]} />
      <Text variant="secondaryStrong" style={[styles.label, {color}]}>
        {label ?? getEnumLabel(kind, value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1},
  dot: {width: 7, height: 7, borderRadius: radii.pill},
  label: {flexShrink: 1},
});
