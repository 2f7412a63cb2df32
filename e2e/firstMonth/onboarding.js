const {
  expect,
  getButton,
  openMoreItem,
  openSegment,
  pressButton,
  submitChecklistRule,
  submitTemplate,
} = require('../support');

async function setUpOnboarding(page) {
  await openMoreItem(page, 'Onboarding');
  await openSegment(page, 'Templates');
  await submitTemplate(page, {
    name: 'First week',
    stepTitles: ['Read the handbook', 'Meet the team'],
  });
  await pressButton(page, 'Back');
  await openMoreItem(page, 'Workflows');
  await submitChecklistRule(page, 'First week');
  await pressButton(page, 'Back');
}

async function completeOnboardingStep(page, title) {
  await page.getByRole('checkbox', {name: title}).click();
}

async function expectOnboardingRow(page, rowName) {
  await openMoreItem(page, 'Onboarding');
  await expect(getButton(page, rowName)).toBeVisible();
  await pressButton(page, 'Back');
}

module.exports = {completeOnboardingStep, expectOnboardingRow, setUpOnboarding};
