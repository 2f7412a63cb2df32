import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Platform} from 'react-native';

// Each helper waits for its element, acts on it, and resolves once the result has rendered.

export function pressElement(element) {
  // `press` returns the handler's promise, which never settles while a request is PENDING.
  return act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', {name}));
}

/** Presses a button of the topmost sheet, where the screen has one of the same name. */
export async function pressSheetButton(name) {
  const button = await waitFor(() =>
    within(screen.getAllByTestId('sheet').at(-1)).getByRole('button', {name}),
  );
  await pressElement(button);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function waitForSheetsToClose() {
  return waitFor(() => expect(screen.queryAllByTestId('sheet').length).toBe(0));
}

/** Android's dialog closes on the choice itself. The inline iOS picker needs its sheet's button. */
export async function confirmPicker() {
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}
