import {AppState} from 'react-native';

/** Reports the link only. Whether the server answers is the API client's job. */
export function createNetwork(netInfo) {
  // By default the library probes a third party's address every minute.
  netInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      // isConnected is null while the state is unknown, and requests may work.
      const unsubscribe = netInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      // iOS sends no event for a change that happened in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => appState === 'active' && netInfo.refresh(),
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
