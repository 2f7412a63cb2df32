import {getQueryItems} from '../../components';
import {usePagedQuery} from '../../store';
import {mergeEntries} from './queuedEntries';
import {useQueuedRows} from './useQueuedEntries';

/** Returns the readable entries whose `field` ('projectId' or 'taskId') is `id`, with the queued ones. */
export function useLoggedEntries(field, id) {
  const query = usePagedQuery('listTimeEntries', {[field]: id});
  const entries = mergeEntries(
    getQueryItems(query),
    useQueuedRows(),
    entry => entry[field] === id,
  );
  return {query, entries};
}
