import {useQueuedRecords} from '../../store';

/**
 * Returns the leave requests in the offline queue that the server does not have yet, as
 * `[{id, status, error, isEditable, body, display}]`.
 */
export function useUnsentRequests() {
  return useQueuedRecords('leaveRequest')
    .filter(record => record.status !== 'sent')
    .map(({recordId, items: [item], ...record}) => ({
      ...record,
      id: recordId,
      body: item.args.body,
      display: item.display,
    }));
}
