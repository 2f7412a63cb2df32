import {useCallback} from 'react';

import {api, unwrapResult} from '../services/api';
import {useRuntime} from './RuntimeContext';

/** Loads an image that needs the session's token. `path` is relative to the server's origin. */
export function useImageSource(path) {
  const {currentData, error, isFetching, refetch} =
    api.endpoints.loadImageSource.useQuery({path}, {skip: !path});
  return {
    source: currentData,
    isLoading: currentData === undefined && isFetching,
    error,
    refetch,
  };
}

/**
 * Returns `downloadFile({operation, args, name, type})`, which streams the
 * response to the cache directory and resolves to a file for the share adapter.
 */
export function useFileDownload() {
  const {client} = useRuntime();
  return useCallback(
    request => client.downloadFile(request).then(unwrapResult),
    [client],
  );
}
