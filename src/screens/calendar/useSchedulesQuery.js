import {
  useGetWorkCalendarQuery,
  useListWorkSchedulesQuery,
} from '../../services/api';

/**
 * Returns a query whose data has the `schedules` that apply to `memberId`, with the rest of their
 * work calendar, or those of the organization when `memberId` is absent.
 */
export function useSchedulesQuery(memberId) {
  const memberQuery = useGetWorkCalendarQuery({memberId}, {skip: !memberId});
  const organizationQuery = useListWorkSchedulesQuery(
    {},
    {skip: Boolean(memberId)},
  );
  if (memberId) {
    return memberQuery;
  }
  return {
    ...organizationQuery,
    data: organizationQuery.data && {schedules: organizationQuery.data.items},
  };
}
