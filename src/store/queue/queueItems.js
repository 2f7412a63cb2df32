import {createApiError, operations} from '../../services/api';
import {isRefusalError} from '../../utils/errors';

/**
 * One stored write. Changing this shape needs a migration in queueStorage.js.
 *
 * @typedef {object} QueueItem
 * @property {string} id
 * @property {'timeEntry'|'leaveRequest'|'expense'} kind
 * @property {string} recordId The client-generated id of the record that it changes.
 * @property {string} operation An operationId.
 * @property {object} args The operation's arguments.
 * @property {object} [display] What a list needs to draw the record.
 * @property {string} [fileName] The upload, relative to the documents directory.
 * @property {string} timeZone The device's zone when the item was made.
 * @property {'queued'|'refused'|'sent'} status
 * @property {boolean} [isAttempted] The server may have applied it already.
 * @property {object} [error] Why it was refused.
 * @property {object} [result] The server's response, once sent.
 */

const RETRYABLE_STATUSES = [401, 408, 429];

export function isUnsent(item) {
  return item.status !== 'sent';
}

function listFileNames(items) {
  return items
    .filter(item => item.fileName && isUnsent(item))
    .map(item => item.fileName);
}

/** Returns the files that `oldItems` need and `newItems` do not. */
export function listReleasedFiles(oldItems, newItems) {
  const keptNames = listFileNames(newItems);
  return listFileNames(oldItems).filter(name => !keptNames.includes(name));
}

/** Returns the oldest queued item that no refused item of the same record precedes. */
export function findNextItem(items) {
  const blockedRecordIds = new Set();
  for (const item of items) {
    if (item.status === 'refused') {
      blockedRecordIds.add(item.recordId);
    }
    if (item.status === 'queued' && !blockedRecordIds.has(item.recordId)) {
      return item;
    }
  }
  return undefined;
}

/** Returns the changes that a response makes to `item`, or null when it must be sent again. */
export function getItemOutcome(item, {data, error}) {
  // A repeated delete finds nothing, which is what it asked for.
  const isAlreadyDeleted =
    error?.code === 'not_found' &&
    operations[item.operation].method === 'DELETE';
  if (error === undefined || isAlreadyDeleted) {
    return {status: 'sent', result: data ?? null};
  }
  const isRefusal =
    error.code === 'file_unreadable' ||
    (isRefusalError(error) && !RETRYABLE_STATUSES.includes(error.status));
  return isRefusal ? {status: 'refused', error, isAttempted: false} : null;
}

function isCreation({operation, args, recordId}) {
  return operations[operation].method === 'POST' && args.body?.id === recordId;
}

function isUnsentItemOf(item, recordId) {
  return item.recordId === recordId && isUnsent(item);
}

/**
 * Throws `already_sent` when `requests` edit a creation that may have arrived. The server
 * responds to a repeated creation with the record that it stored first, which would lose the edit.
 */
export function assertReplaceable(items, requests) {
  const hasEditableCreation = items.some(
    item =>
      isUnsentItemOf(item, requests[0].recordId) &&
      isCreation(item) &&
      !item.isAttempted,
  );
  if (requests.some(isCreation) && !hasEditableCreation) {
    throw createApiError('already_sent');
  }
}

/** Replaces the unsent items of one record with `newItems`, at their position. */
export function replaceRecordItems(items, newItems) {
  assertReplaceable(items, newItems);
  const isReplaced = item => isUnsentItemOf(item, newItems[0].recordId);
  const index = items.findIndex(isReplaced);
  const keptItems = items.filter(item => !isReplaced(item));
  keptItems.splice(index === -1 ? keptItems.length : index, 0, ...newItems);
  return keptItems;
}

/** Groups items by record, in order of first appearance. A refused item makes its record refused. */
export function groupByRecord(items) {
  const itemsByRecordId = new Map();
  for (const item of items) {
    const earlierItems = itemsByRecordId.get(item.recordId) ?? [];
    itemsByRecordId.set(item.recordId, [...earlierItems, item]);
  }
  return [...itemsByRecordId].map(([recordId, recordItems]) => {
    const unsentItems = recordItems.filter(isUnsent);
    const refusedItem = unsentItems.find(item => item.status === 'refused');
    return {
      recordId,
      status: (refusedItem ?? unsentItems[0])?.status ?? 'sent',
      error: refusedItem?.error,
      isEditable:
        unsentItems.length > 0 && !unsentItems.some(item => item.isAttempted),
      items: recordItems,
    };
  });
}
