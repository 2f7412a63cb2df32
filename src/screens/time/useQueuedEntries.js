import {useMemo} from 'react';

import {useOrganizationTime, useQueuedRecords} from '../../store';
import {QUEUE_KIND} from './entryRequests';
import {buildQueuedEntry, listDayRows} from './queuedEntries';

/** Returns the member's entries that have a write in the offline queue. */
export function useQueuedEntries() {
  const records = useQueuedRecords(QUEUE_KIND);
  const clock = useOrganizationTime();
  return useMemo(
    () => records.map(record => buildQueuedEntry(record, clock)),
    [records, clock],
  );
}

/** Returns the queued entries as a list shows them, with one row per date. */
export function useQueuedRows() {
  const clock = useOrganizationTime();
  return useQueuedEntries().flatMap(entry => listDayRows(entry, clock));
}
