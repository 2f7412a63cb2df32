import {i18n} from '../../i18n';
import {
  ALL_TAGS,
  api,
  getLiveEventTags,
  openEventStream,
} from '../../services/api';
import {selectToday} from '../clock/clockSlice';
import {observeResume} from '../connectivity/startConnectivity';
import {combineCleanups, observeState} from '../observeState';
import {showAlert} from './showAlert';

const COALESCING_WINDOW_MS = 300;

/** Collects tags for COALESCING_WINDOW_MS, so that a burst of events refetches a query once. */
function createTagBatcher(store) {
  const pendingTags = new Set();
  let timeoutId = null;

  function invalidatePendingTags() {
    const tags = [...pendingTags];
    pendingTags.clear();
    timeoutId = null;
    store.dispatch(api.util.invalidateTags(tags));
  }

  return {
    addTags(tags) {
      tags.forEach(tag => pendingTags.add(tag));
      timeoutId ??= setTimeout(invalidatePendingTags, COALESCING_WINDOW_MS);
    },
    cancel: () => clearTimeout(timeoutId),
  };
}

/** Refetches what live events name, and everything when events may have been missed. */
export function startLiveUpdates({store, client, services}) {
  const batcher = createTagBatcher(store);
  const refetchAll = () => batcher.addTags(ALL_TAGS);
  let isStopped = false;

  async function alertNotification(id) {
    const {data} = await client.callOperation('getNotification', {id});
    if (data?.alert && !data.read && !isStopped) {
      const {title, body, subjectType, subjectId} = data;
      await showAlert(services, {
        id,
        title,
        body,
        data: {notificationId: id, subjectType, subjectId},
      });
    }
  }

  const stream = openEventStream({
    client,
    onEvent(event) {
      batcher.addTags(getLiveEventTags(event));
      if (event.subjectType === 'notification' && event.type === 'created') {
        alertNotification(event.subjectId);
      }
    },
    onReconnect: refetchAll,
    // A closed socket does not say why. A request tells a revoked session from a lost connection.
    onDisconnect: () => batcher.addTags(['Me']),
  });

  i18n.on('languageChanged', refetchAll);
  return combineCleanups([
    observeResume(store, () => {
      stream.reconnect();
      refetchAll();
    }),
    // The server derives `overdue` from the date, and what is readable from the role.
    observeState(store, selectToday, refetchAll),
    observeState(store, state => state.session.me?.member?.role, refetchAll),
    () => i18n.off('languageChanged', refetchAll),
    stream.close,
    batcher.cancel,
    () => {
      isStopped = true;
    },
  ]);
}
