// The other specs prepare their data through the API. This one starts from nothing and uses only screens.
const {
  chooseDate,
  chooseOption,
  createEmail,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  test,
} = require('./support');
const {createDates} = require('../dev/dates');
const {PHONE_OPTIONS} = require('./support/browser');

async function pressButtons(page, ...names) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

async function pressSheetButton(page, name) {
  const sheet = page.getByTestId('sheet');
  await pressButton(sheet, name);
  await expect(sheet).toBeHidden();
}

async function signUp(openApp, name, email) {
  const page = await openApp();
  await pressButton(page, 'Create an account');
  await fillField(page, 'Full name', name);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'a long password');
  await pressButton(page, 'Create account');
  return page;
}

async function setUpOrganization(page) {
  await pressButton(page, 'Create organization');
  await fillField(page, 'Organization name', 'Silva & Co');
  await pressButtons(page, 'Create organization', 'Add leave types');
  await pressButton(page, /^Add leave type$/);
  await fillField(page, 'Name', 'Annual leave');
  await fillField(page, 'Days per year', '25');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '25 days a year')).toBeVisible();
  await pressButton(page, 'Back');
}

/** Returns the invite code. */
async function inviteEmployee(page, email) {
  await pressButton(page, 'Invite your team');
  await expect(getVisibleText(page, 'Add your team')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Create invitation');
  const inviteCode = await page.getByTestId('invite-code').textContent();
  await pressButtons(page, 'Back', 'Back');
  return inviteCode;
}

async function joinOrganization(page, inviteCode) {
  await pressButton(page, 'Join by invite code');
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, /^Join$/);
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
}

async function assignFirstTask(page) {
  await pressButton(page, 'Create project');
  await fillField(page, 'Name', 'Web shop');
  await pressButtons(page, 'Create project', 'New task');
  await fillField(page, 'Title', 'Checkout flow');
  await chooseOption(page, 'Assignee \\(optional\\)', /Eli Stone/);
  await pressButton(page, 'Create task');
  await expect(getVisibleText(page, 'To do · 1')).toBeVisible();
  await pressButton(page, 'Back');
}

async function submitLastWeek(page) {
  await openTab(page, 'Time');
  await pressButtons(page, 'Previous week', 'Log time');
  await chooseOption(page, 'Project', 'Web shop');
  await pressButtons(page, 'Save', 'Submit week');
  await pressSheetButton(page, 'Submit');
}

async function requestLeave(page) {
  const monday = createDates(PHONE_OPTIONS.timezoneId).getWeekday(1, 0);
  await openTab(page, 'Home');
  await pressButtons(page, /^New$/, 'Request leave');
  await chooseDate(page, 'First day', monday);
  await chooseDate(page, 'Last day', monday);
  await pressButton(page, 'Send request');
}

async function claimExpense(page) {
  await pressButtons(page, /^New$/, 'Claim an expense');
  await fillField(page, 'Amount', '64.40');
  await pressButton(page, /^Category/);
  await page.getByTestId('option-picker').selectOption({label: 'Meals'});
  await pressSheetButton(page, 'Done');
  await pressButton(page, /^Submit$/);
}

async function approveRequest(page, rowName) {
  await pressButtons(page, rowName, /^Approve$/);
  await expect(page.getByRole('button', {name: /^Approve$/})).toBeHidden();
  await pressButton(page, 'Back');
}

async function reimburseEmployee(page) {
  await openTab(page, 'More');
  await pressButton(page, 'Reimbursements');
  await page.getByRole('checkbox', {name: /Eli Stone/}).click();
  await pressButton(page, 'Mark reimbursed');
  await pressSheetButton(page, 'Mark reimbursed');
}

test('a new organization gets from sign-up to approved hours, leave and a paid claim', async ({
  openApp,
}) => {
  const employeeEmail = createEmail('eli');
  const ownerPage = await signUp(openApp, 'Ana Silva', createEmail('ana'));
  await setUpOrganization(ownerPage);
  const inviteCode = await inviteEmployee(ownerPage, employeeEmail);
  const employeePage = await signUp(openApp, 'Eli Stone', employeeEmail);
  await joinOrganization(employeePage, inviteCode);
  await assignFirstTask(ownerPage);

  await submitLastWeek(employeePage);
  await requestLeave(employeePage);
  await claimExpense(employeePage);
  await pressButton(ownerPage, /^To approve/);
  await approveRequest(ownerPage, /^Eli Stone.*Timesheet/);
  await approveRequest(ownerPage, /^Eli Stone.*Annual leave/);
  await approveRequest(ownerPage, /^Eli Stone.*Expense/);
  await reimburseEmployee(ownerPage);

  await pressButton(employeePage, /^Notifications/);
  for (const title of [
    'Timesheet approved',
    'Leave request approved',
    'Expense reimbursed',
  ]) {
    await expect(getVisibleText(employeePage, title)).toBeVisible();
  }
  await expectAccessible(employeePage);
});
