import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createTestServices} from '../../../dev/fakes/createTestServices';

afterEach(() => jest.restoreAllMocks());

const OPTIONS = [
  {value: null, label: 'None'},
  {value: 8, label: 'Full day'},
];

function renderPicker(props) {
  const {Picker} = createTestServices().services.optionPicker;
  render(<Picker options={OPTIONS} value={null} label="Length" {...props} />);
}

test('the current value is selected', () => {
  renderPicker({value: 8});

  expect(screen.getByRole('radio', {name: 'Full day'})).toBeChecked();
});

test.each(OPTIONS)('choosing $label reports $value', ({label, value}) => {
  const onChange = jest.fn();
  renderPicker({onChange});

  fireEvent.press(screen.getByRole('radio', {name: label}));

  expect(onChange).toHaveBeenCalledWith(value);
});

test("closing Android's dialog calls onDismiss", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onDismiss = jest.fn();
  renderPicker({onDismiss});

  fireEvent(screen.getByTestId('option-picker'), 'blur');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("Android's report of no selection is ignored", () => {
  const onChange = jest.fn();
  renderPicker({onChange});

  fireEvent(screen.getByTestId('option-picker'), 'valueChange', null, -1);

  expect(onChange).not.toHaveBeenCalled();
});
