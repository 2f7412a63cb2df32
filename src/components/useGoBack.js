import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';

/** Returns a function that leaves the screen, or undefined when no screen lies behind it. */
export function useGoBack() {
  const navigation = useContext(NavigationContext);
  return navigation?.canGoBack() ? () => navigation.goBack() : undefined;
}
