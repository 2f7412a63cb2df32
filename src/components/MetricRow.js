import {View} from 'react-native';

import {createStyles, spacing} from '../theme';
import {Card} from './Card';
import {Text} from './Text';

// A longer value, such as an amount of money, does not fit a third of 320 points at the large size.
const MAX_LARGE_VALUE_LENGTH = 7;

/** A strip of figures: `metrics` is `[{value, label, color?}]`, and falsy entries are skipped. */
export function MetricRow({metrics}) {
  const styles = useStyles();
  const shownMetrics = metrics.filter(Boolean);
  const hasLongValue = shownMetrics.some(
    ({value}) => String(value).length > MAX_LARGE_VALUE_LENGTH,
  );
  const valueVariant =
    hasLongValue && shownMetrics.length > 2 ? 'title' : 'metric';
  return (
    <Card style={styles.card}>
      {shownMetrics.map(({value, label, color}, index) => (
        <View
          key={label}
          accessible
          style={[styles.metric, index > 0 && styles.divided]}>
          <Text
            variant={valueVariant}
            color={color}
            align="center"
            maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="caption" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  metric: {flex: 1, paddingHorizontal: spacing.xs},
  divided: {borderLeftWidth: 1, borderLeftColor: colors.border},
}));
