import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useRuntime} from '../RuntimeContext';
import {groupByRecord, isUnsent} from './queueItems';
import {selectQueueItems} from './queueSlice';

/**
 * Returns `submit(requests, {replaceRecord})`, where a request is
 * `{kind, recordId, operation, args, display?, file?}`. It resolves to `{outcome, data?}`,
 * and rejects with the server's error when that refuses at once.
 */
export function useQueuedMutation() {
  const {queue} = useRuntime();
  return async function submit(requests, options) {
    const result = await queue.submit(requests, options);
    if (result.outcome === 'refused') {
      throw result.error;
    }
    return result;
  };
}

/** Returns `discardRecord(recordId)`, `discardItem(id)` and `retryRecord(recordId)`. */
export function useQueueActions() {
  return useRuntime().queue;
}

/** Returns the items of one kind, oldest first. A list draws them instead of the server's row with the same id. */
export function useQueuedItems(kind) {
  const {files} = useRuntime().services;
  const items = useSelector(selectQueueItems);
  return useMemo(
    () =>
      items
        .filter(item => item.kind === kind)
        .map(item =>
          item.fileName && isUnsent(item)
            ? {...item, file: files.resolveReceipt(item.fileName)}
            : item,
        ),
    [files, items, kind],
  );
}

/** Returns `[{recordId, status, error, isEditable, items}]` for one kind. */
export function useQueuedRecords(kind) {
  const items = useQueuedItems(kind);
  return useMemo(() => groupByRecord(items), [items]);
}

export function useUnsentCount() {
  return useSelector(
    state => groupByRecord(selectQueueItems(state).filter(isUnsent)).length,
  );
}
