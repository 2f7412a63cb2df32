import {createSlice} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  // `hasLink` is null until the device reports it, shortly after the start.
  initialState: {hasLink: null, isServerReachable: true},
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
  return connectivity.hasLink === false || !connectivity.isServerReachable;
}

/** Unlike the negation of selectIsOffline, this is false while the link is unknown. */
export function selectIsOnline({connectivity}) {
  return connectivity.hasLink === true && connectivity.isServerReachable;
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
