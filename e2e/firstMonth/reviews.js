const {
  confirmAction,
  expect,
  fillField,
  getVisibleText,
  openMoreItem,
  openSegment,
  pressButton,
  pressButtons,
  submitReview,
} = require('../support');

/** Opens a cycle with the suggested criteria, and leaves `page` on that cycle. */
async function openReviewCycle(page, name) {
  await openMoreItem(page, 'Performance');
  await openSegment(page, 'Cycles');
  await pressButton(page, 'New cycle');
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save draft');
  await confirmAction(page, 'Open cycle');
}

async function writeReview(page, rowName, review) {
  await openMoreItem(page, 'Performance');
  await pressButton(page, rowName);
  await submitReview(page, review);
  await pressButtons(page, 'Back', 'Back');
}

/** Starts on the cycle. */
async function shareAndCloseCycle(page) {
  await confirmAction(page, 'Share results');
  await confirmAction(page, 'Close cycle');
  await expect(getVisibleText(page, 'Closed', {exact: true})).toBeVisible();
  await pressButtons(page, 'Back', 'Back');
}

async function openOwnResult(page, cycleName) {
  await openMoreItem(page, 'Performance');
  await openSegment(page, 'My results');
  await pressButton(page, cycleName);
}

module.exports = {
  openOwnResult,
  openReviewCycle,
  shareAndCloseCycle,
  writeReview,
};
