import {createSlice} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {failureCount: 0},
  reducers: {
    storageFailed(state) {
      state.failureCount += 1;
    },
  },
});

export const {storageFailed} = storageSlice.actions;

/** Calls `onFailure` when a read or write fails that no caller is waiting for. */
export function useStorageFailure(onFailure) {
  const failureCount = useSelector(state => state.storage.failureCount);
  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (failureCount > 0) {
      reportFailure();
    }
  }, [failureCount]);
}
