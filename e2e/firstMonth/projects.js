const {
  expect,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  pressButtons,
  pressSheetButton,
  submitTask,
} = require('../support');

async function planProject(page, {name, budget, hourlyRate, tasks}) {
  await openTab(page, 'Projects');
  await pressButton(page, 'Create project');
  await fillField(page, 'Name', name);
  await fillField(page, 'Budget', budget);
  await fillField(page, 'Hourly rate', hourlyRate);
  await pressButton(page, 'Create project');
  for (const task of tasks) {
    await submitTask(page, task);
  }
  await pressButton(page, 'Back');
}

async function completeTask(page, title) {
  await openTab(page, 'Home');
  await pressButtons(page, /^My open tasks/, `Change status of ${title}`);
  await pressSheetButton(page, /^Done$/);
  await pressButton(page, 'Back');
}

async function expectProjectCost(page, projectName, expectedCost) {
  await openTab(page, 'Projects');
  await pressButtons(page, projectName, 'Details and budget');
  await expect(getVisibleText(page, 'Total cost').locator('..')).toContainText(
    expectedCost,
  );
  await pressButtons(page, 'Back', 'Back');
}

module.exports = {completeTask, expectProjectCost, planProject};
