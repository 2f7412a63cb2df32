import {AppState} from 'react-native';

/** Calls `onChange(value)` whenever the result of `selector` changes. Returns the unsubscribe function. */
export function observeState(store, selector, onChange) {
  let lastValue = selector(store.getState());
  // Redux still calls a listener that another listener has just unsubscribed.
  let isSubscribed = true;
  const unsubscribe = store.subscribe(() => {
    const value = selector(store.getState());
    if (isSubscribed && value !== lastValue) {
      lastValue = value;
      onChange(value);
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

/** Calls `onChange` when the app enters `appState`. Returns the unsubscribe function. */
export function observeAppState(appState, onChange) {
  const subscription = AppState.addEventListener('change', nextState => {
    if (nextState === appState) {
      onChange();
    }
  });
  return () => subscription.remove();
}

export function combineCleanups(cleanups) {
  return () => cleanups.forEach(cleanup => cleanup());
}

/**
 * Runs `start` while `selector` gives a truthy value, and restarts it when
 * that value changes. `start` and this function both return a cleanup.
 */
export function runWhileSelected(store, selector, start) {
  let cleanup;
  function restart(value) {
    const previousCleanup = cleanup;
    cleanup = undefined;
    previousCleanup?.();
    cleanup = value ? start() : undefined;
  }
  const unsubscribe = observeState(store, selector, restart);
  restart(selector(store.getState()));
  return combineCleanups([unsubscribe, () => restart(null)]);
}
