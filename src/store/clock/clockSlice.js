import {createSelector, createSlice} from '@reduxjs/toolkit';

import {combineCleanups, observeAppState} from '../observeState';
import {convertToLocal} from './utcOffsets';

const MINUTE_MS = 60_000;
const NO_PERIODS = [];

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({now: Date.now()}),
  reducers: {
    clockTicked(state, {payload}) {
      state.now = payload;
    },
  },
});

export function selectUtcOffsets(state) {
  return state.session.me?.organization?.utcOffsets ?? NO_PERIODS;
}

export const selectToday = createSelector(
  [selectUtcOffsets, state => state.clock.now],
  (periods, now) => convertToLocal(periods, now).date,
);

/** Ticks on every full minute, which includes midnight in every time zone. */
export function startClock({store}) {
  let timeoutId;
  function updateClock() {
    const now = Date.now();
    store.dispatch(clockSlice.actions.clockTicked(now));
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateClock, MINUTE_MS - (now % MINUTE_MS));
  }
  updateClock();
  return combineCleanups([
    observeAppState('active', updateClock),
    () => clearTimeout(timeoutId),
  ]);
}
