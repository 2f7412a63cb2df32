import {createSlice} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectMemberKey} from './session/sessionSlice';

const NO_FILTERS = {};

export const dashboardFiltersSlice = createSlice({
  name: 'dashboardFilters',
  initialState: {byMemberKey: {}},
  reducers: {
    filtersChanged(state, {payload: {memberKey, filters}}) {
      state.byMemberKey[memberKey] = filters;
    },
    filtersErased(state, {payload: memberKey}) {
      delete state.byMemberKey[memberKey];
    },
  },
});

export const {filtersChanged, filtersErased} = dashboardFiltersSlice.actions;

export function useDashboardFilters() {
  const dispatch = useDispatch();
  const memberKey = useSelector(selectMemberKey);
  const filters = useSelector(
    state => state.dashboardFilters.byMemberKey[memberKey] ?? NO_FILTERS,
  );
  const actions = useMemo(() => {
    const setFilters = value =>
      dispatch(filtersChanged({memberKey, filters: value}));
    return {setFilters, clearFilters: () => setFilters(NO_FILTERS)};
  }, [dispatch, memberKey]);
  return {filters, ...actions};
}
