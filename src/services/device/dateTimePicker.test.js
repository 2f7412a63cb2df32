import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createDateTimePicker} from './dateTimePicker';

afterEach(() => jest.restoreAllMocks());

function renderPicker(props) {
  const NativePicker = jest.fn(() => null);
  const {Picker, presentation} = createDateTimePicker({
    NativePicker,
    localize: {uses24HourClock: () => true},
  });
  const createElement = overrides => (
    <Picker mode="date" value="2027-03-12" {...props} {...overrides} />
  );
  const {rerender} = render(createElement());
  return {
    presentation,
    getNativeProps: () => NativePicker.mock.lastCall[0],
    updateProps: overrides => rerender(createElement(overrides)),
  };
}

test.each([
  ['android', 'dialog'],
  ['ios', 'inline'],
])('the presentation on %s is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(renderPicker().presentation).toBe(expected);
});

test("a date opens at noon of that day in the device's zone", () => {
  const actual = renderPicker().getNativeProps().value;

  expect(actual).toEqual(new Date(2027, 2, 12, 12));
});

test.each([
  ['date', '2027-03-01', new Date(2027, 2, 12, 0, 0), '2027-03-12'],
  ['date', '2027-03-01', new Date(2027, 2, 12, 23, 59), '2027-03-12'],
  ['time', '09:00', new Date(2001, 0, 10, 17, 5), '17:05'],
])('a picked %s is reported as local text', (mode, value, date, expected) => {
  const onChange = jest.fn();
  const {getNativeProps} = renderPicker({mode, value, onChange});

  getNativeProps().onValueChange({}, date);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('the range includes the whole of its first and last day', () => {
  const picker = renderPicker({minimum: '2027-03-01', maximum: '2027-03-12'});

  expect(picker.getNativeProps()).toMatchObject({
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 2, 12, 23, 59, 59, 999),
  });
});

test('new handlers do not reset the open dialog', () => {
  const {getNativeProps, updateProps} = renderPicker({onChange: jest.fn()});
  const {onValueChange, onDismiss} = getNativeProps();

  updateProps({onChange: jest.fn(), onDismiss: jest.fn()});

  expect(getNativeProps()).toMatchObject({onValueChange, onDismiss});
});

test.each(['onDismiss', 'onError'])(
  "Android's %s calls the latest onDismiss",
  eventName => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onDismiss = jest.fn();
    const {getNativeProps, updateProps} = renderPicker({onDismiss: jest.fn()});
    updateProps({onDismiss});

    getNativeProps()[eventName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);

test('iOS draws a calendar in the language and theme of the app', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const picker = renderPicker({language: 'de', colorScheme: 'dark'});

  expect(picker.getNativeProps()).toMatchObject({
    display: 'inline',
    locale: 'de',
    themeVariant: 'dark',
  });
});
