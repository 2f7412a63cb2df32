import {createSelector} from '@reduxjs/toolkit';

import {api, getPagedEndpointName, operations} from '../../services/api';
import {selectToday} from '../clock/clockSlice';
import {combineCleanups, runWhileSelected} from '../observeState';
import {listPrefetchedQueries} from '../prefetchedQueries';

export const selectPrefetchedQueries = createSelector(
  [state => state.session.me?.member?.id, selectToday],
  (memberId, today) =>
    [
      ['getMe'],
      ...(memberId ? listPrefetchedQueries({memberId, today}) : []),
    ].map(([operationId, queryArgs]) => ({
      endpointName: operations[operationId].isPaged
        ? getPagedEndpointName(operationId)
        : operationId,
      queryArgs,
    })),
);

/** Subscribes to the session and the prefetched queries, so that every invalidation refetches them. */
export function startPrefetch({store}) {
  return runWhileSelected(store, selectPrefetchedQueries, () =>
    combineCleanups(
      selectPrefetchedQueries(store.getState()).map(
        ({endpointName, queryArgs}) =>
          store.dispatch(api.endpoints[endpointName].initiate(queryArgs))
            .unsubscribe,
      ),
    ),
  );
}
