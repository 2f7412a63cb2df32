/**
 * A receipt as screens hold it: a photo on this phone, or the one that the server stores.
 *
 * @typedef {{file: import('../../services/device/fileUris').LocalFile} | {url: string} | null} Receipt
 */

/** Returns the fields of `expense` that a queued row and the form need while the server is out of reach. */
function toDisplay(expense) {
  return {
    projectId: expense.projectId,
    projectName: expense.projectName,
    amount: expense.amount,
    currency: expense.currency,
    convertedAmount: expense.convertedAmount,
    date: expense.date,
    category: expense.category,
    description: expense.description,
    receiptUrl: expense.receiptUrl,
  };
}

function buildRequest(expense, operation, args) {
  return {
    kind: 'expense',
    recordId: expense.id,
    operation,
    args,
    display: toDisplay(expense),
  };
}

/** Returns the queue request that creates `expense`, or that changes it when there is an `editId`. */
export function buildClaimRequest(expense, {isDraft, editId}) {
  const {id} = expense;
  const body = {
    projectId: expense.projectId,
    amount: expense.amount,
    currency: expense.currency,
    convertedAmount: expense.convertedAmount,
    date: expense.date,
    category: expense.category,
    description: expense.description,
    draft: isDraft,
  };
  return editId
    ? buildRequest(expense, 'updateExpense', {id, body: {...body, editId}})
    : buildRequest(expense, 'createExpense', {body: {...body, id}});
}

/** Returns the queue requests, one at most, after which the server holds `receipt`. */
export function buildReceiptRequests(expense, receipt) {
  const args = {id: expense.id};
  if (receipt?.file) {
    const {file} = receipt;
    return [{...buildRequest(expense, 'uploadReceipt', args), file}];
  }
  const isRemoved = receipt === null && Boolean(expense.receiptUrl);
  return isRemoved ? [buildRequest(expense, 'deleteReceipt', args)] : [];
}
