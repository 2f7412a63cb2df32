import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** Returns the height of Android's keyboard above the navigation bar, and 0 when it is closed or on iOS. */
export function useAndroidKeyboardHeight() {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({endCoordinates}) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}
