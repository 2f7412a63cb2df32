const {
  expect,
  getButton,
  openMoreItem,
  openTab,
  pressButton,
  pressButtons,
  submitHrStep,
} = require('../support');

async function addHrToExpenseWorkflow(page) {
  await openMoreItem(page, 'Workflows');
  await submitHrStep(page, 'Expenses');
  await pressButton(page, 'Back');
}

/** Approves the request whose row in the inbox matches `rowName`. */
async function approveRequest(page, rowName) {
  await openTab(page, 'Home');
  await pressButtons(page, /^To approve/, rowName, /^Approve$/);
  await expect(getButton(page, /^Approve$/)).toBeHidden();
  await pressButton(page, 'Back');
}

module.exports = {addHrToExpenseWorkflow, approveRequest};
