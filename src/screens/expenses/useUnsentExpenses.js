import {useQueuedRecords} from '../../store';

const RECEIPT_OPERATIONS = ['uploadReceipt', 'deleteReceipt'];

const isReceiptItem = item => RECEIPT_OPERATIONS.includes(item.operation);

function toUnsentExpense({recordId, items, ...record}) {
  const unsentItems = items.filter(item => item.status !== 'sent');
  const itemsLatestFirst = [...unsentItems].reverse();
  const claimItem = itemsLatestFirst.find(item => !isReceiptItem(item));
  return {
    ...record,
    id: recordId,
    expense: {...(claimItem ?? itemsLatestFirst[0]).display, id: recordId},
    isNew: unsentItems.some(item => item.operation === 'createExpense'),
    claimItem,
    receiptItem: itemsLatestFirst.find(isReceiptItem),
  };
}

/**
 * Returns the claims with a change in the offline queue, as
 * `[{id, status, error, isEditable, isNew, expense, claimItem?, receiptItem?}]`.
 */
export function useUnsentExpenses() {
  return useQueuedRecords('expense')
    .filter(record => record.status !== 'sent')
    .map(toUnsentExpense);
}

export function useUnsentExpense(expenseId) {
  return useUnsentExpenses().find(({id}) => id === expenseId);
}
