const {randomUUID} = require('node:crypto');
const path = require('node:path');

const {
  chooseDate,
  chooseOption,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  goOffline,
  goOnline,
  openLink,
  openTab,
  pressButton,
  restartApp,
  test,
} = require('./support');

const RECEIPT_PATH = path.join(__dirname, '../dev/demo/receipts/lunch.jpg');

// An APP1 segment whose only EXIF entry is orientation 6: rotate 90 degrees clockwise.
const ORIENTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Returns a manager and their report, who is a member of one project. */
async function setUpProject(organization) {
  const manager = await organization.addMember({role: 'manager'});
  const employee = await organization.addMember({managerId: manager.id});
  const project = await manager.api.post('/projects', {
    name: 'Web shop',
    startDate: organization.dates.today,
  });
  await manager.api.put(`/projects/${project.id}/members/${employee.id}`);
  return {manager, employee, project};
}

async function submitClaim(page, receipt = RECEIPT_PATH) {
  await openLink(page, 'requests?segment=expenses');
  await pressButton(page, 'New expense');
  await fillField(page, 'Amount', '64,40');
  await page.getByRole('button', {name: /^Category/}).click();
  await page.getByTestId('option-picker').selectOption({label: 'Meals'});
  await pressButton(page, 'Done');
  await expect(page.getByTestId('sheet')).toBeHidden();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(receipt);
  await expect(page.getByRole('button', {name: /View receipt/})).toBeVisible();
  await pressButton(page, /^Submit$/);
}

function getClaimRow(page, status) {
  return page.getByRole('button', {name: new RegExp(`€64\\.40.*${status}`)});
}

async function waitForReceipt(employee) {
  const getExpense = async () => (await employee.api.list('/expenses'))[0];
  await expect.poll(async () => (await getExpense())?.receiptUrl).toBeTruthy();
  return getExpense();
}

/** Returns a JPEG of 4000 by 3000 pixels of noise, well above 1 MB, with EXIF orientation 6. */
async function createRotatedPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, {width: 4000, height: 3000});
    const context = canvas.getContext('2d');
    const tile = context.createImageData(500, 500);
    tile.data.set(tile.data.map(() => 64 + Math.random() * 192));
    for (let index = 0; index < 48; index += 1) {
      context.putImageData(
        tile,
        (index % 8) * 500,
        Math.floor(index / 8) * 500,
      );
    }
    return canvas.toDataURL('image/jpeg', 0.6);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([
    jpeg.subarray(0, 2),
    ORIENTATION_SEGMENT,
    jpeg.subarray(2),
  ]);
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
  await hrPage.getByRole('button', {name: /claimed €64\.40/}).click();
  await pressButton(hrPage, 'Approve');

  await expect(getClaimRow(employeePage, 'Approved')).toBeVisible();
});

test('HR marks what a person is owed as reimbursed', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, project} = await setUpProject(organization);
  const expense = await employee.api.post('/expenses', {
    id: randomUUID(),
    projectId: project.id,
    amount: '64.40',
    currency: 'EUR',
    date: organization.dates.today,
    category: 'meals',
  });
  await manager.api.post(
    `/approvals/${expense.approvals[0].approvalId}/approve`,
  );
  const page = await openApp(organization.owner, {path: 'reimbursements'});

  await page.getByRole('checkbox', {name: /Jonas Lind €64\.40/}).click();
  await expectAccessible(page);
  await pressButton(page, 'Mark reimbursed');
  await pressButton(page.getByTestId('sheet'), 'Mark reimbursed');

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
  expect(buffer.length).toBeGreaterThan(1_000_000);

  await submitClaim(page, {name: 'photo.jpg', mimeType: 'image/jpeg', buffer});

  const {receiptUrl} = await waitForReceipt(employee);
  const response = await fetch(serverUrl + receiptUrl, {
    headers: {Authorization: `Bearer ${employee.token}`},
  });
  const stored = Buffer.from(await response.arrayBuffer());
  // The frame header holds the height and then the width, whatever EXIF says.
  const frameIndex = stored.indexOf('ffc00011', 0, 'hex');
  const aspectRatio =
    stored.readUInt16BE(frameIndex + 7) / stored.readUInt16BE(frameIndex + 5);
  expect(aspectRatio).toBeCloseTo(3 / 4);
  expect(stored.length).toBeLessThanOrEqual(1_000_000);
});

test('a receipt opens full screen and zooms by button and by double tap', async ({
  organization,
  openApp,
}) => {
  const {employee} = await setUpProject(organization);
  const page = await openApp(employee);
  await submitClaim(page);
  await getClaimRow(page, 'Submitted').click();
  await page.getByRole('button', {name: /View receipt/}).click();
  const layer = page.getByTestId('zoom-layer');

  await pressButton(page, 'Zoom in');
  await expect(layer).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');
  await page.mouse.dblclick(150, 300);

  await expect(layer).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await expectAccessible(page);
});

test('a timer, hours, a claim with a receipt and leave made offline arrive once and in order after a restart', async ({
  organization,
  openApp,
}) => {
  const {employee} = await setUpProject(organization);
  await organization.owner.api.post('/leave-types', {
    name: 'Annual leave',
    annualDays: 10,
  });
  const page = await openApp(employee, {path: 'projects'});
  await expect(getVisibleText(page, 'Web shop')).toBeVisible();
  await openTab(page, 'Requests');
  await expect(getVisibleText(page, 'of 10 left')).toBeVisible();
  await openTab(page, 'Time');
  await expect(getVisibleText(page, 'No time in this week')).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Start timer');
  await chooseOption(page, 'Project', 'Web shop');
  await pressButton(page.getByTestId('sheet'), 'Start timer');
  await pressButton(page, 'Log time');
  await chooseOption(page, 'Project', 'Web shop');
  await fillField(page, 'Note', 'On the plane');
  await pressButton(page, 'Save');
  await pressButton(page, 'Stop timer');
  await submitClaim(page);
  await expect(getClaimRow(page, 'Queued')).toBeVisible();
  await page.getByRole('tab', {name: 'Leave'}).click();
  await pressButton(page, 'Request leave');
  await chooseDate(page, 'First day', organization.dates.getWeekday(1, 2));
  await pressButton(page, 'Send request');
  await expect(
    page.getByRole('button', {name: /Annual leave.*Queued/}),
  ).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Requests');
  const writes = [];
  page.on('response', response => {
    const route = new URL(response.url()).pathname.replace('/api/v1', '');
    if (response.request().method() !== 'GET' && route !== '/device-token') {
      writes.push(
        `${response.status()} ${route.replace(/[0-9a-f-]{36}/, ':id')}`,
      );
    }
  });
  await goOnline(page);

  await expect(getVisibleText(page, 'Pending', {exact: true})).toBeVisible();
  await expect
    .poll(() => writes)
    .toEqual([
      '201 /time-entries',
      '201 /time-entries',
      '200 /time-entries/:id/stop',
      '201 /expenses',
      '200 /expenses/:id/receipt',
      '201 /leave-requests',
    ]);
  expect(await employee.api.list('/time-entries')).toHaveLength(2);
  expect(await employee.api.list('/expenses')).toMatchObject([
    {status: 'submitted', receiptUrl: expect.any(String)},
  ]);
  expect(await employee.api.list('/leave-requests')).toHaveLength(1);
});
