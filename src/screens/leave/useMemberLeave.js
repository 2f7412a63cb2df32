import {useListLeaveBalancesQuery} from '../../services/api';
import {usePagedQuery, useToday} from '../../store';
import {getCalendarYear} from '../../utils/calendarDates';

/**
 * Returns this year's `balances` and the `requests` of `memberId`, or of the user when it is absent.
 * Refetching `requests` refetches both, so that one pull refreshes the whole screen.
 */
export function useMemberLeave(memberId) {
  const year = getCalendarYear(useToday());
  const balances = useListLeaveBalancesQuery({year, memberId});
  const requests = usePagedQuery('listLeaveRequests', {memberId});
  return {
    balances,
    requests: {
      ...requests,
      refetch: () => Promise.all([requests.refetch(), balances.refetch()]),
    },
  };
}

/** When both queries have failed without data, only the list shows the error. */
export function shouldShowBalances({balances, requests}) {
  return ![balances, requests].every(query => query.error && !query.data);
}
