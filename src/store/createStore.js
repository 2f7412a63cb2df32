import {combineSlices, configureStore} from '@reduxjs/toolkit';

import {api} from '../services/api';
import {retainOfflineEntries} from './cache/offlineCache';
import {clockSlice} from './clock/clockSlice';
import {connectivitySlice} from './connectivity/connectivitySlice';
import {dashboardFiltersSlice} from './dashboardFiltersSlice';
import {createPersistence} from './persistence';
import {queueSlice} from './queue/queueSlice';
import {reviewDraftsSlice} from './reviewDrafts/reviewDraftsSlice';
import {sessionSlice} from './session/sessionSlice';
import {storageFailed, storageSlice} from './storageSlice';

export function createStore({client, storage}) {
  const persistence = createPersistence({
    storage,
    onFailure: () => store.dispatch(storageFailed()),
  });
  const rootReducer = combineSlices(
    api,
    clockSlice,
    connectivitySlice,
    queueSlice,
    sessionSlice,
    storageSlice,
    {
      dashboardFilters: persistence.persistFilters(
        dashboardFiltersSlice.reducer,
      ),
      reviewDrafts: persistence.persistReviewDrafts(reviewDraftsSlice.reducer),
    },
  );
  const store = configureStore({
    reducer: persistence.persistCache(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {client}},
        // These development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainOfflineEntries, api.middleware),
    // The default waits for an animation frame, which never comes in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
  return {store, persistence};
}
