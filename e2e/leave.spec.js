const {
  addTeam,
  approveFirstStep,
  createLeaveRequest,
  createLeaveType,
  expect,
  expectAccessible,
  fillLeaveRequest,
  getButton,
  getJuneDate,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  pressButtons,
  restartApp,
  submitCalendar,
  test,
} = require('./support');

/** Returns a manager, their report, and a leave type with 10 days. */
async function setUpLeave(organization) {
  const team = await addTeam(organization);
  const leaveType = await createLeaveType(organization.owner, {annualDays: 10});
  return {...team, leaveType};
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

function getMetric(page, label) {
  return getVisibleText(page, label).locator('..');
}

test('acceptance 6: with 8 of 10 days used, Monday to Wednesday is refused', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, leaveType} = await setUpLeave(organization);
  const {dates} = organization;
  const earlierRequest = await createLeaveRequest(employee, leaveType, {
    startDate: getJuneDate(dates, 0, 0),
    endDate: getJuneDate(dates, 1, 2),
  });
  await approveFirstStep(manager, earlierRequest);
  const page = await openApp(employee, {path: 'requests'});
  await expect(getButton(page, /Annual leave.* 2 of 10 left/)).toBeVisible();

  await fillLeaveRequest(page, {
    startDate: getJuneDate(dates, 2, 0),
    endDate: getJuneDate(dates, 2, 2),
  });
  await pressButton(page, 'Send request');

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
  const {employee} = await setUpLeave(organization);
  const {dates} = organization;
  const page = await openApp(employee, {path: 'requests'});
  await expect(getVisibleText(page, 'of 10 left')).toBeVisible();
  await waitForResponses(page, ['/leave-types', '/work-calendar']);
  await goOffline(page);

  await fillLeaveRequest(page, {
    startDate: getJuneDate(dates, 0, 0),
    endDate: getJuneDate(dates, 0, 2),
  });
  await expect(getMetric(page, 'Days charged')).toContainText('3');
  await expect(getMetric(page, 'Left after')).toContainText('7');
  await pressButton(page, 'Send request');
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
  const {manager, employee, leaveType} = await setUpLeave(organization);
  const {dates} = organization;
  const request = await createLeaveRequest(employee, leaveType, {
    startDate: getJuneDate(dates, 0, 0),
    endDate: getJuneDate(dates, 0, 1),
  });
  const page = await openApp(employee, {path: 'requests'});
  await expect(getVisibleText(page, '2 pending')).toBeVisible();

  await approveFirstStep(manager, request);

  await expect(getVisibleText(page, 'Approved', {exact: true})).toBeVisible();
  await expect(getVisibleText(page, '2 pending')).toBeHidden();
});

test('HR creates a calendar and fills it with public holidays', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'leave-settings'});
  await submitCalendar(page, 'Munich');

  await pressButtons(page, 'Add public holidays', /^Country or region/);
  await page.getByPlaceholder('Search').fill('Bayern');
  await page.getByRole('radio', {name: 'Germany (Bayern)'}).click();
  await pressButton(page, /^Add$/);

  await expect(getVisibleText(page, 'Fronleichnam')).toBeVisible();
});

test('a half day is charged as 0.5 days', async ({organization, openApp}) => {
  const {employee} = await setUpLeave(organization);
  const date = getJuneDate(organization.dates, 0, 0);
  const page = await openApp(employee, {path: 'requests'});

  await fillLeaveRequest(page, {startDate: date, endDate: date});
  await page.getByRole('switch', {name: 'Half day'}).click();
  await pressButton(page, 'Send request');

  await expect(getButton(page, '9.5 of 10 left')).toBeVisible();
});
