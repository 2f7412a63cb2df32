import {createSlice} from '@reduxjs/toolkit';

import {selectMemberKey} from '../session/sessionSlice';

const NO_ITEMS = [];

/** Mirrors the signed-in member's stored queue for the screens. Storage is the source of truth. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: {memberKey: null, items: NO_ITEMS},
  reducers: {
    queueChanged: (state, {payload}) => payload,
  },
});

export const {queueChanged} = queueSlice.actions;

export function selectQueueItems(state) {
  return state.queue.memberKey === selectMemberKey(state)
    ? state.queue.items
    : NO_ITEMS;
}
