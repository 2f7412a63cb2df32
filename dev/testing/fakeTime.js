import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Runs the timers and promises of the next `durationMs`. Needs `jest.useFakeTimers()`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends `appState` to the listeners that are still registered with the preset's AppState mock. */
export function changeAppState(appState) {
  const {calls, results} = AppState.addEventListener.mock;
  calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener(appState));
}
