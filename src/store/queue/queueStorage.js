import {createApiError} from '../../services/api';
import {selectMemberKey} from '../session/sessionSlice';
import {storageFailed} from '../storageSlice';
import {listReleasedFiles} from './queueItems';
import {queueChanged} from './queueSlice';

const QUEUE_VERSION = 1;

function getQueueStorageKey(memberKey) {
  return `crewline:queue:${memberKey}`;
}

function parseItems(text) {
  try {
    const {version, items} = JSON.parse(text);
    return version === QUEUE_VERSION && Array.isArray(items) ? items : null;
  } catch {
    return null;
  }
}

function throwStorageFailure() {
  throw createApiError('storage_failed');
}

/**
 * Returns `updateItems(memberKey, transform)`, the only way to read or change a
 * member's queue. Calls run one at a time, and each resolves to the new items
 * once they are in storage. A failed read or write rejects with `storage_failed`.
 */
export function createQueueStorage({store, services}) {
  const {storage, files} = services;
  let lastUpdate = Promise.resolve();

  async function readItems(key) {
    const text = await storage.getItem(key);
    const items = text === null ? [] : parseItems(text);
    if (items === null) {
      // Set aside instead of overwritten: it holds work that exists nowhere else.
      await storage.setItem(`${key}:unreadable:${Date.now()}`, text);
      await storage.removeItem(key);
      store.dispatch(storageFailed());
    }
    return items ?? [];
  }

  function writeItems(key, items) {
    return items.length === 0
      ? storage.removeItem(key)
      : storage.setItem(key, JSON.stringify({version: QUEUE_VERSION, items}));
  }

  function deleteReleasedFiles(oldItems, newItems) {
    const deletions = listReleasedFiles(oldItems, newItems).map(
      files.deleteReceipt,
    );
    return Promise.all(deletions).catch(() => store.dispatch(storageFailed()));
  }

  async function applyUpdate(memberKey, transform) {
    const key = getQueueStorageKey(memberKey);
    const oldItems = await readItems(key).catch(throwStorageFailure);
    const items = transform(oldItems);
    if (items !== oldItems) {
      await writeItems(key, items).catch(throwStorageFailure);
    }
    if (memberKey === selectMemberKey(store.getState())) {
      store.dispatch(queueChanged({memberKey, items}));
    }
    await deleteReleasedFiles(oldItems, items);
    return items;
  }

  return function updateItems(memberKey, transform = items => items) {
    const update = lastUpdate.then(() => applyUpdate(memberKey, transform));
    lastUpdate = update.catch(() => {});
    return update;
  };
}
