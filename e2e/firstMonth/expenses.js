const {
  choosePickerOption,
  confirmAction,
  expect,
  fillField,
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
  pressButtons,
} = require('../support');

async function claimExpense(page, {amount, category}) {
  await openTab(page, 'Home');
  await pressButtons(page, /^New$/, 'Claim an expense');
  await fillField(page, 'Amount', amount);
  await choosePickerOption(page, 'Category', category);
  await pressButton(page, /^Submit$/);
  await expect(getVisibleText(page, 'Claim submitted')).toBeVisible();
}

async function reimburseMember(page, rowName) {
  await openMoreItem(page, 'Reimbursements');
  await page.getByRole('checkbox', {name: rowName}).click();
  await confirmAction(page, 'Mark reimbursed');
  await expect(getVisibleText(page, 'Nothing to reimburse')).toBeVisible();
  await pressButton(page, 'Back');
}

module.exports = {claimExpense, reimburseMember};
