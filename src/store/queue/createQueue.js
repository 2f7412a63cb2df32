import {createApiError} from '../../services/api';
import {selectIsOnline} from '../connectivity/connectivitySlice';
import {combineCleanups, observeAppState, observeState} from '../observeState';
import {selectMemberKey} from '../session/sessionSlice';
import {storageFailed} from '../storageSlice';
import {createSender} from './createSender';
import {
  assertReplaceable,
  isUnsent,
  listReleasedFiles,
  replaceRecordItems,
} from './queueItems';
import {selectQueueItems} from './queueSlice';
import {createQueueStorage} from './queueStorage';

// How long a form waits for the server's response before it closes with "Queued".
export const SUBMIT_TIMEOUT_MS = 4_000;

/** The one offline queue. docs/rules/offline.md has its rules. */
export function createQueue(context) {
  const {store, services} = context;
  const {files} = services;
  const updateItems = createQueueStorage(context);
  const getMemberKey = () => selectMemberKey(store.getState());
  let sender = null;

  function storeFile(file) {
    // An edit that keeps its receipt passes the file that is already stored.
    const owningItem = selectQueueItems(store.getState()).find(
      item =>
        item.fileName && files.resolveReceipt(item.fileName).uri === file.uri,
    );
    return (
      owningItem?.fileName ??
      files.keepReceipt(file).catch(() => {
        throw createApiError('storage_failed');
      })
    );
  }

  async function createItem({kind, recordId, operation, args, display, file}) {
    return {
      id: services.createUuid(),
      kind,
      recordId,
      operation,
      args,
      display,
      fileName: file ? await storeFile(file) : undefined,
      timeZone: services.locale.getTimeZone(),
      status: 'queued',
    };
  }

  async function storeItems(memberKey, newItems, replaceRecord) {
    try {
      await updateItems(memberKey, items =>
        replaceRecord
          ? replaceRecordItems(items, newItems)
          : [...items, ...newItems],
      );
    } catch (error) {
      const storedItems = selectQueueItems(store.getState());
      await Promise.allSettled(
        listReleasedFiles(newItems, storedItems).map(files.deleteReceipt),
      );
      throw error;
    }
  }

  /** Starts sending. Resolves to the item once it is sent or refused, or to undefined if it stays queued. */
  function waitUntilSettled(id) {
    const selectSettledItem = state =>
      selectQueueItems(state).find(
        item => item.id === id && item.status !== 'queued',
      );
    return new Promise(resolve => {
      const timeoutId = setTimeout(finishWaiting, SUBMIT_TIMEOUT_MS);
      const unsubscribe = observeState(store, selectSettledItem, finishWaiting);
      function finishWaiting() {
        clearTimeout(timeoutId);
        unsubscribe();
        resolve(selectSettledItem(store.getState()));
      }
      Promise.resolve(sender?.sendItems()).then(finishWaiting);
    });
  }

  async function changeItems(transform) {
    await updateItems(getMemberKey(), transform);
    sender?.sendItems();
  }

  /**
   * Stores one request or several, then tries to send. The first request
   * decides the outcome: `sent` with `data`, `queued`, or `refused` with `error`.
   */
  async function submit(requests, {replaceRecord = false} = {}) {
    const memberKey = getMemberKey();
    if (memberKey === null) {
      throw createApiError('unauthenticated', {status: 401});
    }
    const requestList = [requests].flat();
    if (replaceRecord) {
      // Before the receipt is copied, since sending the record has deleted that file.
      assertReplaceable(selectQueueItems(store.getState()), requestList);
    }
    const newItems = await Promise.all(requestList.map(createItem));
    await storeItems(memberKey, newItems, replaceRecord);

    const settledItem = await waitUntilSettled(newItems[0].id);
    if (settledItem === undefined) {
      return {outcome: 'queued'};
    }
    if (settledItem.status === 'sent') {
      return {outcome: 'sent', data: settledItem.result};
    }
    // The open form holds a new record's values. An edited one stays, in case the form is left.
    if (!replaceRecord) {
      const newIds = newItems.map(item => item.id);
      await updateItems(memberKey, items =>
        items.filter(item => !newIds.includes(item.id)),
      );
    }
    return {outcome: 'refused', error: settledItem.error};
  }

  return {
    submit,

    discardItem: id =>
      changeItems(items => items.filter(item => item.id !== id)),

    discardRecord: recordId =>
      changeItems(items =>
        items.filter(item => item.recordId !== recordId || !isUnsent(item)),
      ),

    retryRecord: recordId =>
      changeItems(items =>
        items.map(item =>
          item.recordId === recordId && item.status === 'refused'
            ? {...item, status: 'queued', error: undefined}
            : item,
        ),
      ),

    eraseItems: memberKey => updateItems(memberKey, () => []),

    async loadItems() {
      const memberKey = getMemberKey();
      if (memberKey !== null) {
        await updateItems(memberKey).catch(() =>
          store.dispatch(storageFailed()),
        );
      }
    },

    /** Sends the signed-in member's items now, on reconnect and on foreground. Returns a cleanup. */
    startSending() {
      sender = createSender(context, {memberKey: getMemberKey(), updateItems});
      sender.sendItems();
      return combineCleanups([
        observeAppState('active', sender.sendItems),
        observeState(store, selectIsOnline, isOnline => {
          if (isOnline) {
            sender.sendItems();
          }
        }),
        sender.stop,
      ]);
    },
  };
}
