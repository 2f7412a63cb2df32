// Fills in and submits the forms that several specs use, in English.
const {expect} = require('@playwright/test');
const path = require('node:path');

const {
  chooseDate,
  chooseOption,
  choosePickerOption,
  fillField,
  getButton,
  getTab,
  getVisibleText,
  openSegment,
  openTab,
  pressButton,
  pressSheetButton,
} = require('./app');

const RECEIPT_PATH = path.join(__dirname, '../../dev/demo/receipts/lunch.jpg');

/** Starts on the sign-in screen. */
async function signUp(page, {displayName, email}) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Full name', displayName);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'a long password');
  await pressButton(page, 'Create account');
}

/** Starts on the screen of an account that has no organization, and ends on Home. */
async function submitOrganization(page, name) {
  await pressButton(page, 'Create organization');
  await fillField(page, 'Organization name', name);
  await pressButton(page, 'Create organization');
  await expect(getTab(page, 'Home')).toBeVisible();
}

/** Starts on the screen of an account that has no organization, and ends on Home. */
async function submitInviteCode(page, inviteCode) {
  await pressButton(page, 'Join by invite code');
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, /^Join$/);
  await expect(getTab(page, 'Home')).toBeVisible();
}

/** Starts and ends on a project. */
async function submitTask(page, {title, assigneeName, dueDate}) {
  await pressButton(page, 'New task');
  await fillField(page, 'Title', title);
  if (assigneeName) {
    await chooseOption(page, 'Assignee', assigneeName);
  }
  if (dueDate) {
    await chooseDate(page, 'Due date', dueDate);
  }
  await pressButton(page, 'Create task');
  await expect(getButton(page, 'Create task')).toBeHidden();
}

/** Starts and ends on the Time tab. */
async function startTimer(page, projectName) {
  await pressButton(page, 'Start timer');
  await chooseOption(page, 'Project', projectName);
  await pressButton(page.getByTestId('sheet'), 'Start timer');
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Starts and ends on the Time tab. The entry keeps the form's default date and times. */
async function submitTimeEntry(page, {projectName, note}) {
  await pressButton(page, 'Log time');
  await chooseOption(page, 'Project', projectName);
  await fillField(page, 'Note', note);
  await pressButton(page, 'Save');
}

/** Claims €64.40 for meals. Starts on any tab, and ends on the expenses of Requests. */
async function submitClaim(page, receipt = RECEIPT_PATH) {
  await openTab(page, 'Requests');
  await openSegment(page, 'Expenses');
  await pressButton(page, 'New expense');
  await fillField(page, 'Amount', '64,40');
  await choosePickerOption(page, 'Category', 'Meals');
  const chooserOpened = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await chooserOpened).setFiles(receipt);
  await expect(getButton(page, 'View receipt')).toBeVisible();
  await pressButton(page, /^Submit$/);
}

/** Starts on a screen with a "Request leave" button, and ends on the unsent form. */
async function fillLeaveRequest(page, {startDate, endDate}) {
  await pressButton(page, 'Request leave');
  await chooseDate(page, 'First day', startDate);
  await chooseDate(page, 'Last day', endDate);
}

/** Starts on "Leave and holidays", and ends on the new calendar. */
async function submitCalendar(page, name) {
  await pressButton(page, 'Add calendar');
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
}

/** Starts and ends on a holiday calendar. */
async function submitHoliday(page, {name, date}) {
  await pressButton(page, 'Add a holiday');
  await fillField(page, 'Name', name);
  await chooseDate(page, 'Date', date);
  await pressButton(page, /^Add$/);
  await expect(getVisibleText(page, 'Holiday added')).toBeVisible();
}

/** Starts and ends on the templates of Onboarding. The new hire owns every step. */
async function submitTemplate(page, {name, stepTitles}) {
  await pressButton(page, 'New template');
  await fillField(page, 'Name', name);
  for (const title of stepTitles) {
    await pressButton(page, 'Add a step');
    await fillField(page, 'What to do', title);
    await pressSheetButton(page, 'Apply');
  }
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Template saved')).toBeVisible();
}

/** Starts and ends on Workflows. */
async function submitChecklistRule(page, templateName) {
  await pressButton(page, 'Add a rule');
  await chooseOption(page, 'When', 'a new hire joins');
  await chooseOption(page, 'Then', 'assign a checklist');
  await chooseOption(page, 'Template', templateName);
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Rule saved')).toBeVisible();
}

/** Starts and ends on Workflows. `workflowName` is the start of the workflow's row. */
async function submitHrStep(page, workflowName) {
  await pressButton(page, new RegExp(`^${workflowName}`));
  await pressButton(page, 'Add a step');
  await page.getByRole('radio', {name: /^HR/}).click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Direct manager, then HR')).toBeVisible();
}

/** Starts on a review's form. `scores` maps each criterion to its score. */
async function submitReview(page, {scores, comments}) {
  for (const [criterion, score] of Object.entries(scores)) {
    await page
      .getByRole('radiogroup', {name: criterion})
      .getByText(String(score))
      .click();
  }
  await fillField(page, 'Comments', comments);
  await pressButton(page, 'Submit review');
  await pressSheetButton(page, /^Submit$/);
}

/** Presses the button `name`, and the button with the same name in the sheet that it opens. */
async function confirmAction(page, name) {
  await pressButton(page, name);
  await pressSheetButton(page, name);
}

module.exports = {
  confirmAction,
  fillLeaveRequest,
  signUp,
  startTimer,
  submitCalendar,
  submitChecklistRule,
  submitClaim,
  submitHoliday,
  submitHrStep,
  submitInviteCode,
  submitOrganization,
  submitReview,
  submitTask,
  submitTemplate,
  submitTimeEntry,
};
