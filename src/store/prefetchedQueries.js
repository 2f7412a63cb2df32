import {addDays, formatISO, parseISO, startOfISOWeek} from 'date-fns';

const limit = 200;

function formatDate(date) {
  return formatISO(date, {representation: 'date'});
}

/**
 * Lists, as `[operationId, args]`, what the offline forms and their lists
 * need. These stay fetched and are never evicted. A screen finds one in the
 * cache only when it asks with the same arguments.
 */
export function listPrefetchedQueries({memberId, today}) {
  const year = Number(today.slice(0, 4));
  const monday = startOfISOWeek(parseISO(today));
  const weekStart = formatDate(monday);
  const weekEnd = formatDate(addDays(monday, 6));
  return [
    ['getTimer'],
    ['getTimesheet', {weekStart}],
    ['listTimeEntries', {from: weekStart, to: weekEnd, limit}],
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
