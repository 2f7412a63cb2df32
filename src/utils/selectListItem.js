const NOT_FOUND_ERROR = {status: 404, code: 'not_found'};

/** Turns the query of an unpaged list into a query of its item `id`, which fails as a 404 when the list lacks it. */
export function selectListItem(query, id, idField = 'id') {
  const item = query.data?.items.find(candidate => candidate[idField] === id);
  const isMissing = query.data !== undefined && !query.isFetching && !item;
  return {
    ...query,
    data: item,
    error: query.error ?? (isMissing ? NOT_FOUND_ERROR : undefined),
  };
}
