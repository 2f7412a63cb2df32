import {api} from '../../services/api';
import {combineCleanups, observeState} from '../observeState';

const selectUnreadCountQuery = api.endpoints.getUnreadCount.select();
const selectUnreadCount = state => selectUnreadCountQuery(state).data?.count;

/** Keeps the number of unread notifications on the app's icon. Returns a cleanup. */
export function startBadgeUpdates({store, services}) {
  return combineCleanups([
    observeState(store, selectUnreadCount, count =>
      services.alerts.setBadgeCount(count ?? 0),
    ),
    store.dispatch(api.endpoints.getUnreadCount.initiate()).unsubscribe,
  ]);
}
