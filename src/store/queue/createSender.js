import {api, createApiError, operations} from '../../services/api';
import {createRetryTimer} from '../../utils/retryTimer';
import {selectIsOnline} from '../connectivity/connectivitySlice';
import {selectMemberKey} from '../session/sessionSlice';
import {storageFailed} from '../storageSlice';
import {findNextItem, getItemOutcome} from './queueItems';

function patchItem(items, id, changes) {
  return items.map(item => (item.id === id ? {...item, ...changes} : item));
}

/** Sends the queue of `memberKey` in order, one request at a time, until `stop` is called. */
export function createSender(
  {store, persistence, client, services},
  {memberKey, updateItems},
) {
  const retryTimer = createRetryTimer(sendItems);
  let lastRun = Promise.resolve();
  let isStopped = false;

  function canSend() {
    const state = store.getState();
    return (
      !isStopped &&
      selectIsOnline(state) &&
      selectMemberKey(state) === memberKey
    );
  }

  /** Marks the next item as attempted in the same update that picks it, so no edit can come between. */
  async function claimNextItem() {
    let nextItem;
    await updateItems(memberKey, items => {
      nextItem = canSend() ? findNextItem(items) : undefined;
      return nextItem
        ? patchItem(items, nextItem.id, {isAttempted: true})
        : items;
    });
    return nextItem;
  }

  async function requestItem({operation, args, fileName, timeZone}) {
    const {files} = services;
    if (fileName && !(await files.hasReceipt(fileName))) {
      return {error: createApiError('file_unreadable')};
    }
    // Checked after the last await, because the client sends with the current token.
    if (!canSend()) {
      return {error: createApiError('cancelled')};
    }
    return client.callOperation(
      operation,
      fileName ? {...args, body: {file: files.resolveReceipt(fileName)}} : args,
      {timeZone},
    );
  }

  async function waitForQueries() {
    const runningQueries = store.dispatch(api.util.getRunningQueriesThunk());
    if (runningQueries.length > 0) {
      await Promise.all(runningQueries);
      await waitForQueries();
    }
  }

  /** Removes sent items once the lists have refetched, so that a record never leaves the screen. */
  async function releaseSentItems() {
    const items = await updateItems(memberKey);
    const sentItems = items.filter(item => item.status === 'sent');
    if (sentItems.length === 0 || !canSend()) {
      return;
    }
    const tags = sentItems.flatMap(item => operations[item.operation].tags);
    store.dispatch(api.util.invalidateTags([...new Set(tags)]));
    await waitForQueries();
    if (canSend()) {
      await persistence.flush();
      const sentIds = new Set(sentItems.map(item => item.id));
      await updateItems(memberKey, currentItems =>
        currentItems.filter(item => !sentIds.has(item.id)),
      );
    }
  }

  function scheduleRetry() {
    if (canSend()) {
      retryTimer.schedule();
    }
  }

  function handleStorageFailure() {
    store.dispatch(storageFailed());
    scheduleRetry();
  }

  async function sendUntilBlocked() {
    for (let item = await claimNextItem(); item; item = await claimNextItem()) {
      const {id} = item;
      const outcome = getItemOutcome(item, await requestItem(item));
      if (outcome === null) {
        scheduleRetry();
        break;
      }
      retryTimer.reset();
      await updateItems(memberKey, items => patchItem(items, id, outcome));
    }
    // Not awaited: a slow list must not delay the next write.
    releaseSentItems().catch(handleStorageFailure);
  }

  /** Resolves when nothing more can be sent for now. Never rejects. */
  function sendItems() {
    lastRun = lastRun.then(sendUntilBlocked).catch(handleStorageFailure);
    return lastRun;
  }

  return {
    sendItems,
    stop() {
      isStopped = true;
      retryTimer.reset();
    },
  };
}
