/** Returns the fields of `expense` that its claimant enters. */
export function pickClaimFields(expense) {
  const {
    projectId,
    amount,
    currency,
    convertedAmount,
    date,
    category,
    description,
  } = expense;
  return {
    projectId,
    amount,
    currency,
    convertedAmount,
    date,
    category,
    description,
  };
}

function buildRequest(expense, operation, args) {
  return {
    kind: 'expense',
    recordId: expense.id,
    operation,
    args,
    // A queued row and the form read these offline.
    display: {
      ...pickClaimFields(expense),
      projectName: expense.projectName,
      receiptUrl: expense.receiptUrl,
    },
  };
}

/** Returns the queue request that creates `expense`, or that changes it when there is an `editId`. */
export function buildClaimRequest(expense, {isDraft, editId}) {
  const {id} = expense;
  const body = {...pickClaimFields(expense), draft: isDraft};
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
