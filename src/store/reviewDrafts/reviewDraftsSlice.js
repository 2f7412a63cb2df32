import {createSlice} from '@reduxjs/toolkit';

import {selectMemberKey} from '../session/sessionSlice';

const NO_DRAFTS = {};

/**
 * The review edits that the server has not confirmed, by member and review id. Each is
 * `{content: {scores, comments}, updatedAt, error}`, where `updatedAt` is the version it is based on.
 */
export const reviewDraftsSlice = createSlice({
  name: 'reviewDrafts',
  initialState: {byMemberKey: {}},
  reducers: {
    draftEdited(state, {payload: {memberKey, reviewId, content, updatedAt}}) {
      state.byMemberKey[memberKey] ??= {};
      state.byMemberKey[memberKey][reviewId] = {
        content,
        updatedAt,
        error: null,
      };
    },
    draftRebased(state, {payload: {memberKey, reviewId, updatedAt}}) {
      const draft = state.byMemberKey[memberKey]?.[reviewId];
      if (draft) {
        draft.updatedAt = updatedAt;
      }
    },
    draftFailed(state, {payload: {memberKey, reviewId, error}}) {
      const draft = state.byMemberKey[memberKey]?.[reviewId];
      if (draft) {
        draft.error = {...error};
      }
    },
    draftRemoved(state, {payload: {memberKey, reviewId}}) {
      delete state.byMemberKey[memberKey]?.[reviewId];
    },
    draftsErased(state, {payload: memberKey}) {
      delete state.byMemberKey[memberKey];
    },
  },
});

export const {
  draftEdited,
  draftRebased,
  draftFailed,
  draftRemoved,
  draftsErased,
} = reviewDraftsSlice.actions;

export function selectDrafts(state) {
  return state.reviewDrafts.byMemberKey[selectMemberKey(state)] ?? NO_DRAFTS;
}
