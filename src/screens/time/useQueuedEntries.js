import {useMemo} from 'react';

import {useOrganizationTime, useQueuedRecords} from '../../store';
import {QUEUE_KIND} from './entryRequests';
import {buildQueuedEntry} from './queuedEntries';

/** Returns the member's entries that have a write in the offline queue. */
export function useQueuedEntries() {
  const records = useQueuedRecords(QUEUE_KIND);
  const {toLocal} = useOrganizationTime();
  return useMemo(
    () =>
      records.map(record =>
        buildQueuedEntry(record, instant => toLocal(instant).date),
      ),
    [records, toLocal],
  );
}
