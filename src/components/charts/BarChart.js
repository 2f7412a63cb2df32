import {BarChart as ChartKitBarChart} from 'react-native-chart-kit/v2';

import {radii} from '../../theme';
import {ChartFrame} from './ChartFrame';

// With more bars their values would overlap, so an axis replaces them.
const MAX_LABELLED_BAR_COUNT = 7;

/** `points` is `[{label, value}]`, and `label` names the chart for screen readers. */
export function BarChart(frameProps) {
  const showsValues = frameProps.points.length <= MAX_LABELLED_BAR_COUNT;
  return (
    <ChartFrame {...frameProps}>
      {chartProps => (
        <ChartKitBarChart
          {...chartProps}
          barRadius={radii.badge - 1}
          barWidthRatio={0.82}
          showValuesOnTopOfBars={showsValues}
          showYAxisLabels={!showsValues}
          showHorizontalGridLines={!showsValues}
        />
      )}
    </ChartFrame>
  );
}
