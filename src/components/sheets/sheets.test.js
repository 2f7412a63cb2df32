import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {
  pressButton,
  renderScreen,
  waitForSheetsToClose,
} from '../../../dev/testing';
import {
  ActionMenuSheet,
  BottomSheet,
  Button,
  ConfirmationSheet,
  DateRangeSheet,
  OptionSheet,
  TextPromptSheet,
  useSheet,
} from '..';

function SheetScreen({Sheet, sheetProps}) {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet title="Title" {...sheet.props} {...sheetProps} />
    </>
  );
}

async function openSheet(Sheet, sheetProps) {
  await renderScreen(SheetScreen, {props: {Sheet, sheetProps}});
  await pressButton('Open');
}

function pressAndroidBack() {
  return act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

const OPTIONS = [
  {value: 'berlin', label: 'Berlin'},
  {value: 'lisbon', label: 'Lisbon'},
];
const PROMPT_PROPS = {label: 'Comment', submitLabel: 'Reject'};

test('the Android back button closes a sheet', async () => {
  await openSheet(OptionSheet, {options: OPTIONS});
  await pressAndroidBack();
  await waitForSheetsToClose();
  expect(screen.queryByText('Berlin')).toBeNull();
});

test('a sheet leaves when a link opens another screen', async () => {
  const {navigation} = await renderScreen(SheetScreen, {
    props: {Sheet: BottomSheet},
  });
  await pressButton('Open');

  await act(async () => navigation.navigate('TaskDetail'));

  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0),
  );
});

test('onClosed runs after the modal is unmounted', async () => {
  const onClosed = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
  await openSheet(BottomSheet, {onClosed});
  await pressButton('Close');
  await waitFor(() => expect(onClosed).toHaveBeenCalled());
  expect(onClosed).toHaveReturnedWith(0);
});

test('an option sheet reports the chosen value', async () => {
  const onSelect = jest.fn();
  await openSheet(OptionSheet, {options: OPTIONS, onSelect});
  fireEvent.press(screen.getByRole('radio', {name: 'Lisbon'}));
  await waitForSheetsToClose();
  expect(onSelect).toHaveBeenCalledWith('lisbon');
});

test('a searchable option sheet lists only the matches', async () => {
  await openSheet(OptionSheet, {options: OPTIONS, searchable: true});
  fireEvent.changeText(screen.getByLabelText('Search'), 'LIS');
  expect(screen.getByRole('radio')).toHaveTextContent('Lisbon');
});

test('a searchable option sheet ignores accents', async () => {
  const options = [...OPTIONS, {value: 'curacao', label: 'Curaçao'}];
  await openSheet(OptionSheet, {options, searchable: true});
  fireEvent.changeText(screen.getByLabelText('Search'), 'curacao');
  expect(screen.getByRole('radio')).toHaveTextContent('Curaçao');
});

test('a menu action runs only after the sheet is gone', async () => {
  const onPress = jest.fn(() => screen.queryAllByTestId('sheet').length);
  await openSheet(ActionMenuSheet, {actions: [{label: 'Edit', onPress}]});
  await pressButton('Edit');
  await waitFor(() => expect(onPress).toHaveReturnedWith(0));
});

test('a confirmation stays open and shows the error of its action', async () => {
  const onConfirm = () => Promise.reject({status: 0, code: 'network_error'});
  await openSheet(ConfirmationSheet, {confirmLabel: 'Archive', onConfirm});
  await pressButton('Archive');
  expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
});

test('a confirmation passes the result of its action to onSuccess', async () => {
  const onSuccess = jest.fn();
  await openSheet(ConfirmationSheet, {
    confirmLabel: 'Archive',
    onConfirm: async () => 'result',
    onSuccess,
  });
  await pressButton('Archive');
  await waitFor(() => expect(onSuccess).toHaveBeenCalledWith('result'));
});

test('a confirmation ignores a tap while it closes', async () => {
  const onConfirm = jest.fn();
  await openSheet(ConfirmationSheet, {confirmLabel: 'Archive', onConfirm});
  jest.useFakeTimers();
  await pressButton('Archive');
  await pressButton('Archive');
  jest.useRealTimers();
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a text prompt refuses blank text', async () => {
  await openSheet(TextPromptSheet, {...PROMPT_PROPS, onSubmit: jest.fn()});
  fireEvent.changeText(screen.getByLabelText('Comment'), '  ');
  await pressButton('Reject');
  expect(screen.getByText('This field is required.')).toBeOnTheScreen();
});

test('a text prompt asks before it discards typed text', async () => {
  await openSheet(TextPromptSheet, PROMPT_PROPS);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Comment'), 'No receipt'),
  );
  await pressAndroidBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a text prompt is empty when it opens again', async () => {
  await openSheet(TextPromptSheet, {...PROMPT_PROPS, onSubmit: jest.fn()});
  fireEvent.changeText(screen.getByLabelText('Comment'), 'No receipt');
  await pressButton('Reject');
  await waitForSheetsToClose();
  await pressButton('Open');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
});

test('a date range sheet refuses an end before the start', async () => {
  await openSheet(DateRangeSheet, {
    value: {from: '2027-03-10', to: '2027-03-09'},
    onChange: jest.fn(),
  });
  await pressButton('Use these dates');
  expect(
    screen.getByText('The end cannot be before the start.'),
  ).toBeOnTheScreen();
});
