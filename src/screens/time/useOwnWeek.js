import {useEffect} from 'react';

import {useGetTimesheetQuery} from '../../services/api';
import {usePagedQuery} from '../../store';
import {getWeekEnd} from '../../utils/calendarDates';
import {mergeEntries} from './queuedEntries';
import {applyEntryTotals, isInWeek} from './timesheetRules';
import {useQueuedRows} from './useQueuedEntries';

// The same arguments as in prefetchedQueries.js, so that this week is cached for offline use.
const PAGE_SIZE = 200;

/**
 * Returns the member's `week` and its `entries`, both with the offline queue applied, and their
 * `query`. `week.isPartial` means that nothing of it has loaded, so only queued time is counted.
 */
export function useOwnWeek(weekStart) {
  const timesheetQuery = useGetTimesheetQuery({weekStart});
  const entriesQuery = usePagedQuery('listTimeEntries', {
    from: weekStart,
    to: getWeekEnd(weekStart),
    limit: PAGE_SIZE,
  });
  const queuedRows = useQueuedRows();
  const applyRows = rows =>
    mergeEntries(entriesQuery.items, rows, row =>
      isInWeek(row.date, weekStart),
    );
  const entries = applyRows(queuedRows);
  // A refused change leaves the stored entry as it is, so that one still counts.
  const countedEntries = applyRows(
    queuedRows.filter(row => row.queueStatus !== 'refused'),
  );

  // The totals need every page.
  const {loadMore, error} = entriesQuery;
  useEffect(() => {
    if (!error) {
      loadMore();
    }
  }, [loadMore, error]);

  const timesheet = timesheetQuery.currentData;
  const summedWeek = applyEntryTotals(timesheet, weekStart, countedEntries);
  const hasEntries = entriesQuery.data !== undefined;
  return {
    entries,
    week: hasEntries
      ? summedWeek
      : (timesheet ?? {...summedWeek, isPartial: true}),
    query: {
      ...entriesQuery,
      refetch: () =>
        Promise.all([timesheetQuery.refetch(), entriesQuery.refetch()]),
    },
  };
}
