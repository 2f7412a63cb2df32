import {createSelector} from '@reduxjs/toolkit';

import {api, findOperation, getCacheKey} from '../../services/api';
import {isGoneError} from '../../utils/errors';
import {selectPrefetchedQueries} from './startPrefetch';

// Android cannot read an AsyncStorage value over 2 MB, and a character takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600_000;
export const MAX_CACHED_PAGES = 4;

function limitPages(data) {
  return data.pageParams?.length > MAX_CACHED_PAGES
    ? {
        pages: data.pages.slice(0, MAX_CACHED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_CACHED_PAGES),
      }
    : data;
}

function isStorable(entry) {
  return (
    Boolean(entry.data) &&
    !isGoneError(entry.error) &&
    findOperation(entry.endpointName)?.responseType === 'json'
  );
}

// Memoized per entry, so that only a changed entry is measured again.
// RTK Query restores only settled entries, so one that is refetching is stored as fulfilled.
const measureEntry = createSelector(
  entry => entry,
  ({endpointName, originalArgs, data, fulfilledTimeStamp}) => {
    const storedEntry = {
      status: 'fulfilled',
      endpointName,
      originalArgs,
      data: limitPages(data),
      fulfilledTimeStamp,
    };
    return {storedEntry, length: JSON.stringify(storedEntry).length};
  },
  {devModeChecks: {identityFunctionCheck: 'never'}},
);

/** Selects the prefetched entries, then the most recently fetched, up to MAX_CACHE_LENGTH. */
const selectOfflineEntries = createSelector(
  [state => state.api.queries, selectPrefetchedQueries],
  (queries, prefetchedQueries) => {
    const prefetchedKeys = new Set(prefetchedQueries.map(getCacheKey));
    const getPriority = key =>
      prefetchedKeys.has(key)
        ? Number.MAX_SAFE_INTEGER
        : queries[key].fulfilledTimeStamp;
    const keys = Object.keys(queries)
      .filter(key => isStorable(queries[key]))
      .sort((first, second) => getPriority(second) - getPriority(first));

    const entries = {};
    let remainingLength = MAX_CACHE_LENGTH;
    for (const key of keys) {
      const {storedEntry, length} = measureEntry(queries[key]);
      if (key.length + length <= remainingLength) {
        entries[key] = storedEntry;
        remainingLength -= key.length + length;
      }
    }
    return entries;
  },
);

/** Selects the API state to persist. It has no mutations, whose results can hold a token. */
export function selectStoredCache(state) {
  return {queries: selectOfflineEntries(state), mutations: {}, provided: {}};
}

/**
 * RTK Query removes an entry that no screen shows when it is invalidated or
 * unused for a minute, and has no option against the former. This middleware
 * keeps the entries that belong to the offline cache.
 */
export const retainOfflineEntries = store => next => action => {
  if (!api.internalActions.removeQueryResult.match(action)) {
    return next(action);
  }
  const state = store.getState();
  const key = action.payload.queryCacheKey;
  const entry = selectOfflineEntries(state)[key];
  if (entry === undefined) {
    return next(action);
  }
  // Showing the list again refetches every cached page, one request each.
  if (entry.data !== state.api.queries[key].data) {
    store.dispatch(
      api.util.updateQueryData(
        entry.endpointName,
        entry.originalArgs,
        () => entry.data,
      ),
    );
  }
  return action;
};
