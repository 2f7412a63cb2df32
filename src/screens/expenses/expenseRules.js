export const MAX_AMOUNT = 100_000;

export function isEditableExpense({status}) {
  return status === 'draft' || status === 'rejected';
}

/** An approved claim still takes its first receipt, and keeps the one that it has. */
export function canChangeReceipt({status, receiptUrl}) {
  return !receiptUrl || (status !== 'approved' && status !== 'reimbursed');
}

/** An owed total has no id: there is one per member and currency. */
export function getOwedTotalKey({memberId, currency}) {
  return `${memberId}:${currency}`;
}
