import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// iOS reports the keyboard before it slides in. Android sends only the later events.
const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  default: ['keyboardDidShow', 'keyboardDidHide'],
});

export function useIsKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsOpen(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isOpen;
}
