import {createTransform, persistReducer, persistStore} from 'redux-persist';

import {api} from '../services/api';
import {selectStoredCache} from './cache/offlineCache';

const KEY_PREFIX = 'crewline:';
const CACHE_KEY = 'cache';
const CACHE_WRITE_INTERVAL_MS = 500;

// Raise when a response changes shape so that a screen could not draw the stored one.
const CACHE_VERSION = 1;
const FILTERS_VERSION = 1;
const REVIEW_DRAFTS_VERSION = 1;

async function dropOutdatedCache(stored, version) {
  return stored && stored._persist.version !== version
    ? {session: stored.session}
    : stored;
}

const cacheTransform = createTransform(
  (apiState, key, state) => selectStoredCache(state),
  storedCache => storedCache,
  {whitelist: [api.reducerPath]},
);

/**
 * Persists the dashboard filters, unsent review drafts, and the session together with
 * the cache. The last two share one storage key, so a cache is always read with its member.
 * The offline queue has its own storage, because its writes are awaited.
 */
export function createPersistence({storage, onFailure}) {
  let persistor;
  let isFailing = false;

  // Reported once per outage: the cache is written again after every response.
  async function setItem(key, text) {
    try {
      await storage.setItem(key, text);
      isFailing = false;
    } catch {
      if (!isFailing) {
        isFailing = true;
        onFailure();
      }
    }
  }

  const sharedConfig = {
    keyPrefix: KEY_PREFIX,
    storage: {...storage, setItem},
    // The default gives up after 5 seconds and then overwrites the stored state.
    timeout: 0,
  };

  return {
    persistCache: reducer =>
      persistReducer(
        {
          ...sharedConfig,
          key: CACHE_KEY,
          version: CACHE_VERSION,
          migrate: dropOutdatedCache,
          throttle: CACHE_WRITE_INTERVAL_MS,
          transforms: [cacheTransform],
          whitelist: ['session', api.reducerPath],
        },
        reducer,
      ),
    persistFilters: reducer =>
      persistReducer(
        {...sharedConfig, key: 'filters', version: FILTERS_VERSION},
        reducer,
      ),
    persistReviewDrafts: reducer =>
      persistReducer(
        {...sharedConfig, key: 'reviewDrafts', version: REVIEW_DRAFTS_VERSION},
        reducer,
      ),
    restoreState: store =>
      new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
      }),
    flush: () => persistor.flush(),
    removeStoredCache: () => storage.removeItem(KEY_PREFIX + CACHE_KEY),
  };
}
