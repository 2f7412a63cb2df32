/**
 * Returns the receipt that `expense` has once its `unsent` changes, which may be undefined, have been sent:
 * `{file}` for a photo on this phone, `{url}` for one on the server, or null.
 */
export function getReceipt(expense, unsent) {
  if (unsent?.receiptItem) {
    const {file} = unsent.receiptItem;
    return file ? {file} : null;
  }
  return expense.receiptUrl ? {url: expense.receiptUrl} : null;
}
