import {View} from 'react-native';

import {createStyles, spacing} from '../theme';
import {Card} from './Card';
import {Text} from './Text';
import {useIsNarrow} from './useIsNarrow';

// A longer value, such as an amount of money, does not fit a third of 320 points at the large size.
const MAX_LARGE_VALUE_LENGTH = 7;
// A quarter of a narrow screen breaks a label inside a word, so more figures form two columns.
const MAX_NARROW_COLUMN_COUNT = 3;

/** A strip of figures: `metrics` is `[{value, label, color?}]`, and falsy entries are skipped. */
export function MetricRow({metrics}) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const shownMetrics = metrics.filter(Boolean);
  const isGrid = isNarrow && shownMetrics.length > MAX_NARROW_COLUMN_COUNT;
  const columnCount = isGrid ? 2 : shownMetrics.length;
  const hasLongValue = shownMetrics.some(
    ({value}) => String(value).length > MAX_LARGE_VALUE_LENGTH,
  );
  const valueVariant = hasLongValue && columnCount > 2 ? 'title' : 'metric';
  return (
    <Card style={[styles.card, isGrid && styles.grid]}>
      {shownMetrics.map(({value, label, color}, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[
            styles.metric,
            isGrid ? styles.gridCell : styles.rowCell,
            index % columnCount > 0 && styles.divided,
          ]}>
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
  grid: {flexWrap: 'wrap', rowGap: spacing.md},
  metric: {paddingHorizontal: spacing.xs},
  rowCell: {flex: 1},
  gridCell: {width: '50%'},
  divided: {borderLeftWidth: 1, borderLeftColor: colors.border},
}));
