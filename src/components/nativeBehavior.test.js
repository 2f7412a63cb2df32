import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter, Platform} from 'react-native';

import {pressButton, renderScreen} from '../../dev/testing';
import {
  FormLayout,
  InlineAlert,
  ScreenLayout,
  showErrorToast,
  TextField,
  Toggle,
  useSubmitForm,
} from '.';

const announce = AccessibilityInfo.announceForAccessibility;

beforeEach(() => announce.mockClear());

function NameForm() {
  const form = useSubmitForm({defaultValues: {name: ''}, onSubmit() {}});
  return (
    <FormLayout form={form} title="Project" submitLabel="Save">
      <TextField name="name" label="Name" required />
    </FormLayout>
  );
}

describe('the screen reader', () => {
  it("announces a field's error with its label", async () => {
    await renderScreen(NameForm);

    await pressButton('Save');

    expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Name: /));
  });

  it('announces an error alert', async () => {
    await renderScreen(InlineAlert, {props: {message: 'Not saved'}});

    expect(announce.mock.calls).toEqual([['Not saved']]);
  });

  it('does not announce a notice', async () => {
    await renderScreen(InlineAlert, {props: {tone: 'info', message: 'Saved'}});

    expect(announce).not.toHaveBeenCalled();
  });

  it("announces a screen's title only on Android", async () => {
    await renderScreen(ScreenLayout, {props: {title: 'Projects'}});

    const expected = Platform.select({android: [['Projects']], ios: []});
    expect(announce.mock.calls).toEqual(expected);
  });

  it("gets a switch's label through the native prop", async () => {
    await renderScreen(Toggle, {props: {label: 'Half day', value: true}});

    const actual = screen.getByLabelText('Half day').props.accessibilityLabel;
    expect(actual).toBe('Half day');
  });
});

it('raises a toast above the keyboard on Android, where its library does not', async () => {
  await renderScreen(ScreenLayout, {props: {title: 'Task'}});

  act(() => {
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}});
    showErrorToast('Not sent');
  });

  // The keyboard's height and a gap of 8, less the toast's own offset of 84.
  const marginBottom = Platform.select({android: 224, ios: 0});
  expect(screen.getByTestId('toast')).toHaveStyle({marginBottom});
});
