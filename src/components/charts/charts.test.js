import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {BarChart} from './BarChart';
import {LineChart} from './LineChart';

const POINTS = [
  {label: 'Jan', value: 1234.56},
  {label: 'Feb', value: 0},
  {label: 'Mar', value: 7},
];

function listDrawnTexts() {
  return screen
    .UNSAFE_getAllByType('RNSVGTSpan')
    .map(span => span.props.content);
}

async function renderChart(Chart) {
  await renderScreen(() => <Chart label="Hours" points={POINTS} />);
  fireEvent(screen.getByLabelText(/^Hours/), 'layout', {
    nativeEvent: {layout: {width: 360}},
  });
}

describe.each([
  ['BarChart', BarChart],
  ['LineChart', LineChart],
])('%s', (_name, Chart) => {
  it('reads every point to a screen reader', async () => {
    await renderChart(Chart);

    expect(
      screen.getByLabelText('Hours. Jan: 1,234.6, Feb: 0, Mar: 7'),
    ).toBeOnTheScreen();
  });

  it('draws the label of each point', async () => {
    await renderChart(Chart);

    expect(listDrawnTexts()).toEqual(
      expect.arrayContaining(['Jan', 'Feb', 'Mar']),
    );
  });
});
