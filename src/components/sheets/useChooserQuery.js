import {useState} from 'react';

import {useConnectivity, usePagedQuery} from '../../store';
import {MAX_SEARCH_LENGTH} from '../SearchField';
import {useDebouncedValue} from '../useDebouncedValue';

// Equals the limit of the prefetched lists, so that a chooser finds them in the cache.
const PAGE_LIMIT = 200;

/** Removes case and accents, as the server's fold_text does. */
function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function matchesSearch(text, search) {
  return foldText(text).includes(foldText(search.trim()));
}

/**
 * Returns the `query`, `items`, `search` and `onSearchChange` of a ChooserSheet. It searches the
 * cached list by `getText(item)`, and asks the server only when that list has further pages.
 */
export function useChooserQuery(
  operationId,
  args,
  {getText, skip = false, maxAgeSeconds},
) {
  const {isOffline} = useConnectivity();
  const [search, setSearch] = useState('');
  const serverSearch = useDebouncedValue(
    search.trim().slice(0, MAX_SEARCH_LENGTH),
  );
  const listArgs = {...args, limit: PAGE_LIMIT};
  const listQuery = usePagedQuery(operationId, listArgs, {skip, maxAgeSeconds});
  const searchesServer = serverSearch !== '' && listQuery.hasMore && !isOffline;
  const searchQuery = usePagedQuery(
    operationId,
    {...listArgs, search: serverSearch},
    {skip: skip || !searchesServer},
  );

  return {
    query: searchesServer ? searchQuery : listQuery,
    items: searchesServer
      ? searchQuery.items
      : listQuery.items.filter(item => matchesSearch(getText(item), search)),
    search,
    onSearchChange: setSearch,
  };
}
