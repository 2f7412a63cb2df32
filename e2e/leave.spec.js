const {randomUUID} = require('node:crypto');

const {
  chooseDate,
  expect,
  expectAccessible,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  restartApp,
  test,
} = require('./support');

/** Returns a manager, their report, a type with 10 days, and `getJuneDate`. */
async function setUpLeave(organization) {
  const manager = await organization.addMember({role: 'manager'});
  const employee = await organization.addMember({managerId: manager.id});
  const leaveType = await organization.owner.api.post('/leave-types', {
    name: 'Annual leave',
    annualDays: 10,
  });

  // Dates in June keep every request inside this year's balance, whatever today is.
  const firstOfJune = new Date(
    `${organization.dates.today.slice(0, 4)}-06-01T00:00:00Z`,
  );
  const firstMonday = 1 + ((8 - firstOfJune.getUTCDay()) % 7);
  function getJuneDate(weekIndex, dayIndex) {
    const date = new Date(firstOfJune);
    date.setUTCDate(firstMonday + weekIndex * 7 + dayIndex);
    return date.toISOString().slice(0, 10);
  }
  return {manager, employee, leaveType, getJuneDate};
}

/** Waits until the page has fetched each of `paths`, which it does ahead of the form that needs them. */
function waitForResponses(page, paths) {
  return page.waitForFunction(
    expectedPaths =>
      expectedPaths.every(path =>
        performance
          .getEntriesByType('resource')
          .some(entry => entry.name.includes(path)),
      ),
    paths,
  );
}

async function fillRequestForm(page, startDate, endDate) {
  await page.getByRole('button', {name: 'Request leave'}).first().click();
  await chooseDate(page, 'First day', startDate);
  await chooseDate(page, 'Last day', endDate);
}

test('acceptance 6: with 8 of 10 days used, Monday to Wednesday is refused', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, leaveType, getJuneDate} =
    await setUpLeave(organization);
  const used = await employee.api.post('/leave-requests', {
    id: randomUUID(),
    leaveTypeId: leaveType.id,
    startDate: getJuneDate(0, 0),
    endDate: getJuneDate(1, 2),
  });
  await manager.api.post(`/approvals/${used.approvals[0].approvalId}/approve`);
  const page = await openApp(employee);
  await openTab(page, 'Requests');
  await expect(
    page.getByRole('button', {name: /Annual leave 2 of 10 left/}),
  ).toBeVisible();

  await fillRequestForm(page, getJuneDate(2, 0), getJuneDate(2, 2));
  await page.getByRole('button', {name: 'Send request'}).click();

  await expect(
    getVisibleText(page, /Not enough days in \d+: 3 needed, 2 left/),
  ).toBeVisible();
  expect(await employee.api.list('/leave-requests')).toHaveLength(1);
  await expectAccessible(page);
});

test('acceptance 8: a request made offline is queued, then pending on the server', async ({
  organization,
  openApp,
}) => {
  const {employee, getJuneDate} = await setUpLeave(organization);
  const page = await openApp(employee);
  await openTab(page, 'Requests');
  await expect(getVisibleText(page, 'of 10 left')).toBeVisible();
  await waitForResponses(page, ['/leave-types', '/work-calendar']);
  await goOffline(page);

  await fillRequestForm(page, getJuneDate(0, 0), getJuneDate(0, 2));
  await expect(
    getVisibleText(page, 'Days charged').locator('..'),
  ).toContainText('3');
  await expect(getVisibleText(page, 'Left after').locator('..')).toContainText(
    '7',
  );
  await page.getByRole('button', {name: 'Send request'}).click();
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await restartApp(page);
  await openTab(page, 'Requests');
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  expect(await employee.api.list('/leave-requests')).toEqual([]);

  await goOnline(page);

  await expect(getVisibleText(page, 'Pending', {exact: true})).toBeVisible();
  await expect(getVisibleText(page, 'Queued')).toBeHidden();
  expect(await employee.api.list('/leave-requests')).toMatchObject([
    {status: 'pending', days: 3},
  ]);
});

test('an approval reaches the employee with no reload', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, getJuneDate} = await setUpLeave(organization);
  const employeePage = await openApp(employee);
  await openTab(employeePage, 'Requests');
  await fillRequestForm(employeePage, getJuneDate(0, 0), getJuneDate(0, 1));
  await employeePage.getByRole('button', {name: 'Send request'}).click();
  await expect(getVisibleText(employeePage, '2 pending')).toBeVisible();
  const [request] = await employee.api.list('/leave-requests');

  const managerPage = await openApp(manager, {path: `leave/${request.id}`});
  await managerPage.getByRole('button', {name: 'Approve', exact: true}).click();

  await expect(
    getVisibleText(employeePage, 'Approved', {exact: true}),
  ).toBeVisible();
  await expect(getVisibleText(employeePage, '2 pending')).toBeHidden();
});

test('HR creates a calendar and fills it with public holidays', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'leave-settings'});

  await page.getByRole('button', {name: 'Add calendar'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Munich');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Add public holidays'}).click();
  await page.getByRole('button', {name: /^Country or region/}).click();
  await page.getByPlaceholder('Search').fill('Bayern');
  await page.getByRole('radio', {name: 'Germany (Bayern)'}).click();
  await page.getByRole('button', {name: 'Add', exact: true}).click();

  await expect(getVisibleText(page, 'Fronleichnam')).toBeVisible();
});
