import './i18n';

import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from './components';
import {CrashBoundary} from './navigation/CrashBoundary';
import {LaunchScreen} from './navigation/LaunchScreen';
import {RootNavigator} from './navigation/RootNavigator';
import {ServicesProvider} from './services/device/ServicesContext';
import {StoreProvider} from './store';
import {ThemeProvider} from './theme';

/** `services` holds the device adapters: the real ones on a phone, fakes in the preview and tests. */
export function App({services}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <StoreProvider services={services} fallback={<LaunchScreen />}>
              <CrashBoundary>
                {isRestart => <RootNavigator isRestart={isRestart} />}
              </CrashBoundary>
            </StoreProvider>
            <ToastHost />
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
