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

export function useEntryWrites() {
  const submit = useQueuedMutation();
  const records = useQueuedRecords(QUEUE_KIND);
  const {discardItem, discardRecord} = useQueueActions();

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
      refusedEdit: record?.items.find(
        item =>
          item.operation === 'updateTimeEntry' && item.status === 'refused',
      ),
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

  // The stop that waits behind a refused edit stays, or the timer would run again.
  function discardChange(entry) {
    const {refusedEdit} = getQueueState(entry);
    return refusedEdit ? discardItem(refusedEdit.id) : discardRecord(entry.id);
  }

  return {
    createEntry: entry => submit(buildCreateRequest(entry)),
    updateEntry,
    deleteEntry,
    discardChange,
  };
}
