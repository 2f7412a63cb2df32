import {BarChart as ChartKitBarChart} from 'react-native-chart-kit/v2';

import {radii} from '../../theme';
import {ChartFrame} from './ChartFrame';

// With more bars their values would overlap, so an axis replaces them.
const MAX_LABELLED_BAR_COUNT = 7;
const VALUE_LABEL_HEADROOM = 1.16;
const MAX_BAR_WIDTH_RATIO = 0.88;
const BAR_WIDTH_RATIO_PER_BAR = 0.22;

function getLabelledBarProps(values, formatYLabel) {
  return {
    showValuesOnTopOfBars: true,
    showYAxisLabels: false,
    showHorizontalGridLines: false,
    yDomain: [0, Math.max(...values, 1) * VALUE_LABEL_HEADROOM],
    // The library reserves the width of the axis labels even when it hides them.
    yTickCount: 2,
    formatYLabel: value => (values.includes(value) ? formatYLabel(value) : ''),
  };
}

/** `points` is `[{label, value}]`, and `label` names the chart for screen readers. */
export function BarChart(frameProps) {
  const values = frameProps.points.map(point => point.value);
  return (
    <ChartFrame {...frameProps}>
      {chartProps => (
        <ChartKitBarChart
          {...chartProps}
          barRadius={radii.badge - 1}
          barWidthRatio={Math.min(
            MAX_BAR_WIDTH_RATIO,
            values.length * BAR_WIDTH_RATIO_PER_BAR,
          )}
          {...(values.length <= MAX_LABELLED_BAR_COUNT &&
            getLabelledBarProps(values, chartProps.formatYLabel))}
        />
      )}
    </ChartFrame>
  );
}
