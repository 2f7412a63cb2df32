const {
  addProjectMember,
  addTeam,
  approveFirstStep,
  confirmAction,
  createExpense,
  createProject,
  createRotatedPhoto,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButton,
  pressButtons,
  readJpegSize,
  submitClaim,
  test,
} = require('./support');

const MAX_RECEIPT_BYTES = 1_000_000;

/** Returns a manager and their report, who is a member of one project. */
async function setUpProject(organization) {
  const {manager, employee} = await addTeam(organization);
  const project = await createProject(manager);
  await addProjectMember(manager, project, employee);
  return {manager, employee, project};
}

function getClaimRow(page, status) {
  return getButton(page, new RegExp(`€64\\.40.*${status}`));
}

/** Returns the only claim of `employee`, once its receipt is uploaded. */
async function waitForReceipt(employee) {
  const getExpense = async () => (await employee.api.list('/expenses'))[0];
  await expect.poll(async () => (await getExpense())?.receiptUrl).toBeTruthy();
  return getExpense();
}

test('acceptance 7: a two-step claim stays submitted after the manager and is approved by HR', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await setUpProject(organization);
  const hr = await organization.addMember({role: 'hr'});
  await hr.api.put('/workflows/expense', {steps: ['directManager', 'hr']});
  const employeePage = await openApp(employee);
  await submitClaim(employeePage);
  const {id} = await waitForReceipt(employee);

  const managerPage = await openApp(manager, {path: `expenses/${id}`});
  await expect(getVisibleText(managerPage, 'View receipt')).toBeVisible();
  await expectAccessible(managerPage);
  await pressButton(managerPage, 'Approve');
  await expect(managerPage.getByTestId('toast')).toContainText('next step');

  expect((await employee.api.get(`/expenses/${id}`)).status).toBe('submitted');
  await expect(getClaimRow(employeePage, 'Submitted')).toBeVisible();
  const hrPage = await openApp(hr, {path: 'notifications'});
  await pressButtons(hrPage, 'claimed €64.40', /^Approve$/);

  await expect(getClaimRow(employeePage, 'Approved')).toBeVisible();
});

test('HR marks what a person is owed as reimbursed', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, project} = await setUpProject(organization);
  const expense = await createExpense(employee, project, {
    date: organization.dates.today,
  });
  await approveFirstStep(manager, expense);
  const page = await openApp(organization.owner, {path: 'reimbursements'});

  await page.getByRole('checkbox', {name: /Jonas Lind.*€64\.40/}).click();
  await expectAccessible(page);
  await confirmAction(page, 'Mark reimbursed');

  await expect(getVisibleText(page, 'Nothing to reimburse')).toBeVisible();
  expect(await employee.api.list('/expenses')).toMatchObject([
    {status: 'reimbursed'},
  ]);
});

test('a large rotated photo is stored as an upright JPEG of at most 1 MB', async ({
  organization,
  openApp,
  serverUrl,
}) => {
  const {employee} = await setUpProject(organization);
  const page = await openApp(employee);
  const buffer = await createRotatedPhoto(page);
  expect(buffer.length).toBeGreaterThan(MAX_RECEIPT_BYTES);

  await submitClaim(page, {name: 'photo.jpg', mimeType: 'image/jpeg', buffer});

  const {receiptUrl} = await waitForReceipt(employee);
  const response = await fetch(serverUrl + receiptUrl, {
    headers: {Authorization: `Bearer ${employee.token}`},
  });
  const storedJpeg = Buffer.from(await response.arrayBuffer());
  const {width, height} = readJpegSize(storedJpeg);
  expect(width / height).toBeCloseTo(3 / 4);
  expect(storedJpeg.length).toBeLessThanOrEqual(MAX_RECEIPT_BYTES);
});

test('a receipt opens full screen and zooms by button and by double tap', async ({
  organization,
  openApp,
}) => {
  const {employee} = await setUpProject(organization);
  const page = await openApp(employee);
  await submitClaim(page);
  await getClaimRow(page, 'Submitted').click();
  await pressButton(page, 'View receipt');
  const layer = page.getByTestId('zoom-layer');

  await pressButton(page, 'Zoom in');
  await expect(layer).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');
  await page.mouse.dblclick(150, 300);

  await expect(layer).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await expectAccessible(page);
});
