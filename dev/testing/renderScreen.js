import {createNavigationContainerRef} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from '../../src/components';
import {ServicesProvider} from '../../src/services/device/ServicesContext';
import {RuntimeProvider} from '../../src/store/StoreProvider';
import {ThemeProvider} from '../../src/theme';
import {startTestRuntime} from './startTestRuntime';
import {TestNavigator} from './TestNavigator';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Lets the responses of the fake server arrive and render. */
export function flushUpdates() {
  return act(async () => {});
}

/**
 * Renders `Component` as a screen with every provider, and resolves once the
 * first responses have rendered. `isOffline` drops the link after that, so the
 * screen has cached data. `screens` maps route names to further components.
 * Other options go to `startTestRuntime`, or pass a started one as `app`.
 */
export async function renderScreen(
  Component,
  {name = 'Current', params, props, screens, isOffline, app, ...options} = {},
) {
  const testApp = app ?? (await startTestRuntime(options));
  const navigation = createNavigationContainerRef();
  const CurrentScreen = routeProps => <Component {...routeProps} {...props} />;
  const setOffline = value => act(async () => testApp.setOffline(value));

  render(
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <ServicesProvider services={testApp.services}>
        <RuntimeProvider runtime={testApp.runtime}>
          <SafeAreaProvider initialMetrics={PHONE_METRICS}>
            <ThemeProvider>
              <TestNavigator
                navigationRef={navigation}
                route={{name, params}}
                screens={{...screens, [name]: CurrentScreen}}
              />
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </RuntimeProvider>
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
  await flushUpdates();
  if (isOffline) {
    await setOffline(true);
  }
  return {...testApp, navigation, setOffline};
}
