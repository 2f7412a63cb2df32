import {
  createApi,
  defaultSerializeQueryArgs,
} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';

import {omitEmptyValues} from './requests';

/** `{}`, `{search: ''}` and `{projectId: null}` are one request, so they share one cache entry. */
export function getCacheKey({endpointName, queryArgs}) {
  return defaultSerializeQueryArgs({
    endpointName,
    queryArgs: omitEmptyValues(queryArgs),
  });
}

export const baseApi = createApi({
  baseQuery: (request, {endpoint, extra, signal}) =>
    extra.client.sendRequest({operationId: endpoint, ...request}, {signal}),
  endpoints: () => ({}),
  extractRehydrationInfo: (action, {reducerPath}) =>
    action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
  // The default would hold every invalidation until the slowest pending request ends.
  invalidationBehavior: 'immediately',
  // Entries outlive their invalidation for offline use, so a cached entry is never assumed fresh.
  refetchOnMountOrArgChange: true,
  serializeQueryArgs: getCacheKey,
});
