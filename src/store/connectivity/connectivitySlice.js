import {createSlice} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {hasLink: true, isServerReachable: true},
  reducers: {
    linkChanged(state, {payload}) {
      state.hasLink = payload;
    },
    reachabilityChanged(state, {payload}) {
      state.isServerReachable = payload;
    },
  },
});

export const {linkChanged, reachabilityChanged} = connectivitySlice.actions;

export function selectIsOffline({connectivity}) {
  return !connectivity.hasLink || !connectivity.isServerReachable;
}

function selectLastUpdatedAt(state) {
  if (!selectIsOffline(state)) {
    return null;
  }
  const timestamps = Object.values(state.api.queries).map(
    entry => entry.fulfilledTimeStamp ?? 0,
  );
  return Math.max(0, ...timestamps) || null;
}

/** `lastUpdatedAt` is the time of the newest cached response while offline, and otherwise null. */
export function useConnectivity() {
  return {
    isOffline: useSelector(selectIsOffline),
    lastUpdatedAt: useSelector(selectLastUpdatedAt),
  };
}
