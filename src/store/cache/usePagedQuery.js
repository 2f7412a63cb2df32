import {useCallback, useMemo} from 'react';

import {api, getPagedEndpointName} from '../../services/api';

// A row that moves between two page requests is in both pages.
function listUniqueItems(pages) {
  const seenIds = new Set();
  return pages
    .flatMap(page => page.items ?? page.rows)
    .filter(({id}) => !id || (!seenIds.has(id) && seenIds.add(id)));
}

/**
 * Reads the `items` of a list, or the `rows` of a report, page by page. `data` is the first page,
 * and is undefined until there is something to show. `error` can be set while
 * `items` holds cached rows. A mount refetches the list, unless it is younger than `maxAgeSeconds`.
 */
export function usePagedQuery(
  operationId,
  args,
  {skip = false, maxAgeSeconds} = {},
) {
  const endpoint = api.endpoints[getPagedEndpointName(operationId)];
  if (endpoint === undefined) {
    throw new Error(`Operation ${operationId} does not return a paged list`);
  }
  const query = endpoint.useInfiniteQuery(args, {
    skip,
    refetchOnMountOrArgChange: maxAgeSeconds,
  });
  const {currentData, fetchNextPage, hasNextPage, isFetching} = query;
  const refetchPages = query.refetch;

  const items = useMemo(
    () => listUniqueItems(currentData?.pages ?? []),
    [currentData],
  );
  const refetch = useCallback(
    async () => (skip ? undefined : refetchPages()),
    [skip, refetchPages],
  );
  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isFetching]);

  return {
    items,
    data: currentData?.pages[0],
    error: query.error,
    fulfilledTimeStamp: query.fulfilledTimeStamp,
    hasMore: hasNextPage,
    isFetching,
    isLoading: currentData === undefined && isFetching,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
    refetch,
  };
}
