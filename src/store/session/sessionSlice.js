import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';

import {api} from '../../services/api';
import {hasHrRole, hasManagerRole, hasOwnerRole} from '../../utils/roles';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {serverAddress: null, me: null, hasExpired: false},
  reducers: {
    serverAddressChanged(state, {payload}) {
      state.serverAddress = payload;
      state.hasExpired = false;
    },
    sessionLoaded(state, {payload}) {
      state.serverAddress = payload.serverAddress;
      state.me = payload.me;
      state.hasExpired = false;
    },
    sessionEnded(state, {payload}) {
      state.me = null;
      state.hasExpired = payload.hasExpired;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(api.endpoints.getMe.matchFulfilled, (state, action) => {
      const {me} = original(state);
      if (me?.user.id === action.payload.user.id) {
        state.me = copyWithStructuralSharing(me, action.payload);
      }
    }),
});

export const {serverAddressChanged, sessionEnded, sessionLoaded} =
  sessionSlice.actions;

function getSessionStatus(me) {
  if (me === null) {
    return 'signedOut';
  }
  return me.member ? 'active' : 'withoutOrganization';
}

export const selectSession = createSelector(
  state => state.session,
  ({me, hasExpired}) => ({
    status: getSessionStatus(me),
    user: me?.user ?? null,
    member: me?.member ?? null,
    organization: me?.organization ?? null,
    hasDirectReports: me?.hasDirectReports ?? false,
    isHr: hasHrRole(me?.member?.role),
    isManagerOrAbove: hasManagerRole(me?.member?.role),
    isOwner: hasOwnerRole(me?.member?.role),
    hasExpired,
  }),
);

export function selectIsSignedIn(state) {
  return state.session.me !== null;
}

/** Identifies the signed-in member on their server. Per-member data is stored under this key. */
export function selectMemberKey({session}) {
  return session.me?.member
    ? `${session.serverAddress}/${session.me.member.id}`
    : null;
}
