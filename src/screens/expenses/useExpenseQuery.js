import {
  api,
  getPagedEndpointName,
  useGetExpenseQuery,
} from '../../services/api';

const ownExpensesEndpoint = api.endpoints[getPagedEndpointName('listExpenses')];

/**
 * The query of claim `expenseId`. Until it has loaded, `data` is the claim's row in the member's
 * cached list, without approval steps, so that a claim opens and can be edited offline.
 */
export function useExpenseQuery(expenseId) {
  const query = useGetExpenseQuery({id: expenseId});
  const {currentData: list} = ownExpensesEndpoint.useInfiniteQueryState({});
  const row = list?.pages
    .flatMap(page => page.items)
    .find(({id}) => id === expenseId);
  return query.data === undefined && row
    ? {...query, data: {...row, approvals: []}}
    : query;
}
