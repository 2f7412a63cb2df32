import {LineChart as ChartKitLineChart} from 'react-native-chart-kit/v2';

import {ChartFrame} from './ChartFrame';

/** `points` is `[{label, value}]`, and `label` names the chart for screen readers. */
export function LineChart(frameProps) {
  return (
    <ChartFrame {...frameProps}>
      {chartProps => (
        <ChartKitLineChart
          {...chartProps}
          showHorizontalGridLines
          labelStrategy="skip"
          yDomain={{min: 0, nice: true}}
        />
      )}
    </ChartFrame>
  );
}
