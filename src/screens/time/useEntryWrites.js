import {
  useQueueActions,
  useQueuedMutation,
  useQueuedRecords,
} from '../../store';
import {
  buildCreateRequest,
  buildDeleteRequest,
  buildUpdateRequest,
  QUEUE_KIND,
} from './entryRequests';

/** Returns the queue's `submit`, changed to reject with the server's error when it refuses at once. */
export function useEntrySubmit() {
  const submit = useQueuedMutation();
  return async (requests, options) => {
    const result = await submit(requests, options);
    if (result.outcome === 'refused') {
      throw result.error;
    }
    return result;
  };
}

export function useEntryWrites() {
  const submit = useEntrySubmit();
  const records = useQueuedRecords(QUEUE_KIND);
  const {discardRecord} = useQueueActions();

  function getQueueState({id}) {
    const record = records.find(({recordId}) => recordId === id);
    const hasUnsentCreation = record?.items.some(
      item => item.operation === 'createTimeEntry' && item.status !== 'sent',
    );
    return {
      // The server has not stored this entry, so its queued writes can be replaced or dropped.
      isLocal: Boolean(hasUnsentCreation && record.isEditable),
      // A write that is added behind a refused one would never be sent.
      isRefused: record?.status === 'refused',
    };
  }

  function updateEntry(entry) {
    const {isLocal, isRefused} = getQueueState(entry);
    return isLocal
      ? submit(buildCreateRequest(entry), {replaceRecord: true})
      : submit(buildUpdateRequest(entry), {replaceRecord: isRefused});
  }

  function deleteEntry(entry) {
    const {isLocal, isRefused} = getQueueState(entry);
    return isLocal
      ? discardRecord(entry.id)
      : submit(buildDeleteRequest(entry), {replaceRecord: isRefused});
  }

  return {
    createEntry: entry => submit(buildCreateRequest(entry)),
    updateEntry,
    deleteEntry,
  };
}
