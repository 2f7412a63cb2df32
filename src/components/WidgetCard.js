import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Card} from './Card';
import {Icon} from './Icon';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';
import {useIsNarrow} from './useIsNarrow';

export function WidgetCard({
  icon,
  label,
  value,
  unit,
  caption,
  captionColor,
  progress,
  onPress,
  testID,
}) {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} testID={testID}>
      <View style={styles.heading}>
        {icon && !isNarrow ? (
          <Icon name={icon} size={15} style={styles.icon} />
        ) : null}
        <Text variant="secondaryStrong" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
      <View style={styles.figure}>
        <Text variant="figure">{value}</Text>
        {unit ? (
          <Text variant="secondaryStrong" style={styles.label}>
            {unit}
          </Text>
        ) : null}
      </View>
      {progress === undefined ? null : (
        <View style={styles.progress}>
          <ProgressBar value={progress} />
        </View>
      )}
      {caption ? (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', gap: 6},
  icon: {marginTop: 1.5},
  label: {flexShrink: 1, minWidth: 0},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginTop: 6,
    marginBottom: 1,
  },
  progress: {marginTop: 6, marginBottom: spacing.xs},
});
