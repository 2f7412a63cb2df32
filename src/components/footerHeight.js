// The height of the focused screen's footer, for the toast, which is drawn outside of the screens.
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, useSyncExternalStore} from 'react';

const listeners = new Set();
let footerHeight = 0;

function setFooterHeight(height) {
  footerHeight = height;
  listeners.forEach(listener => listener());
}

function subscribeToHeight(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useFooterHeight() {
  return useSyncExternalStore(subscribeToHeight, () => footerHeight);
}

/** Returns the `onLayout` handler of a footer. */
export function useFooterLayout() {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height]),
  );
  return ({nativeEvent}) => setHeight(nativeEvent.layout.height);
}
