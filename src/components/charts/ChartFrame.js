import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {fonts, spacing, useTheme} from '../../theme';
import {useFormatters} from '../useFormatters';

const CHART_HEIGHT = 180;

/** Measures the width and calls `children` with the props that both chart types share. */
export function ChartFrame({points, label, formatValue, children}) {
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const [width, setWidth] = useState(0);
  const formatYLabel = value =>
    formatValue ? formatValue(value) : formatNumber(value, 1);
  const description = points
    .map(point => `${point.label}: ${formatYLabel(point.value)}`)
    .join(', ');

  const chartProps = {
    // The index is the category, so that two points with the same label stay apart.
    data: points.map((point, index) => ({
      category: `#${index}`,
      value: point.value,
    })),
    xKey: 'category',
    yKey: 'value',
    formatXLabel: category => points[Number(category.slice(1))].label,
    formatYLabel,
    width,
    height: CHART_HEIGHT,
    legend: false,
    theme: {
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.border,
      axis: colors.border,
      text: colors.textTertiary,
      mutedText: colors.textTertiary,
      series: [colors.chart],
      typography: {fontFamily: fonts.regular, axisLabelSize: 11},
    },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${description}`}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}>
      <View aria-hidden>
        {width > 0 && points.length > 0 ? children(chartProps) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The library pads its plot, which would add to the padding of the card.
  frame: {
    height: CHART_HEIGHT,
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.md,
  },
});
