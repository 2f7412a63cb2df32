import {
  getCalendarYear,
  getWeekEnd,
  getWeekStart,
} from '../utils/calendarDates';

const MAX_PAGE_SIZE = 200;

/**
 * Lists, as `[operationId, args]`, what the offline forms and their lists
 * need. These stay fetched and are never evicted. A screen finds one in the
 * cache only when it asks with the same arguments.
 */
export function listPrefetchedQueries({memberId, today}) {
  const limit = MAX_PAGE_SIZE;
  const year = getCalendarYear(today);
  const weekStart = getWeekStart(today);
  return [
    ['getTimer'],
    ['getTimesheet', {weekStart}],
    ['listTimeEntries', {from: weekStart, to: getWeekEnd(today), limit}],
    ['listProjects', {limit}],
    ['listTasks', {assigneeId: memberId, open: true, limit}],
    ['listLeaveTypes'],
    ['listLeaveBalances', {year}],
    ['listLeaveBalances', {year: year + 1}],
    ['listLeaveRequests'],
    ['getWorkCalendar'],
    ['listApprovalRoutes'],
    ['listExpenses'],
    ['listCurrencies'],
  ];
}
