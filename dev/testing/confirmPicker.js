import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

/** Android's dialog closes on the choice itself. The inline iOS picker needs its sheet's button. */
export async function confirmPicker() {
  if (Platform.OS === 'ios') {
    const button = await screen.findByRole('button', {name: 'Done'});
    await act(async () => fireEvent.press(button));
  }
}
