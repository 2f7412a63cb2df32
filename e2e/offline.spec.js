const {
  addProjectMember,
  addTeam,
  chooseOption,
  createLeaveType,
  createProject,
  expect,
  fillLeaveRequest,
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
  isServerUrl,
  openSegment,
  openTab,
  pressButton,
  restartApp,
  startTimer,
  submitClaim,
  submitTimeEntry,
  test,
} = require('./support');

/** Returns an employee who is a member of one project and has one leave type. */
async function setUpEmployee(organization) {
  const {manager, employee} = await addTeam(organization);
  await addProjectMember(manager, await createProject(manager), employee);
  await createLeaveType(organization.owner);
  return employee;
}

/** Caches the projects, the leave balance and the week, and goes offline on the Time tab. */
async function openAppOffline(openApp, employee) {
  const page = await openApp(employee, {path: 'projects'});
  await expect(getVisibleText(page, 'Web shop')).toBeVisible();
  await openTab(page, 'Requests');
  await expect(getVisibleText(page, 'of 25 left')).toBeVisible();
  await openTab(page, 'Time');
  await expect(getVisibleText(page, 'No hours in this week')).toBeVisible();
  await goOffline(page);
  return page;
}

/** Returns an array that gains "status route" for each later write of `page`. */
function recordWrites(page) {
  const writes = [];
  page.on('response', response => {
    const route = new URL(response.url()).pathname
      .replace('/api/v1', '')
      .replace(/[0-9a-f-]{36}/, ':id');
    if (response.request().method() !== 'GET' && route !== '/device-token') {
      writes.push(`${response.status()} ${route}`);
    }
  });
  return writes;
}

test('a timer started offline keeps running across a restart', async ({
  organization,
  openApp,
}) => {
  const employee = await setUpEmployee(organization);
  const page = await openAppOffline(openApp, employee);
  await startTimer(page, 'Web shop');

  await restartApp(page);
  await openTab(page, 'Time');
  await expect(page.getByRole('timer')).toBeVisible();
  await pressButton(page, 'Stop timer');
  await expect(getButton(page, 'Queued')).toBeVisible();
  await goOnline(page);

  await expect(getButton(page, 'Queued')).toBeHidden();
  expect(await employee.api.list('/time-entries')).toMatchObject([
    {end: expect.any(String)},
  ]);
});

test('a timer, hours, a claim with a receipt and leave made offline arrive once and in order after a restart', async ({
  organization,
  openApp,
}) => {
  const employee = await setUpEmployee(organization);
  const page = await openAppOffline(openApp, employee);
  await startTimer(page, 'Web shop');
  await submitTimeEntry(page, {projectName: 'Web shop', note: 'On the plane'});
  await expect(getButton(page, /On the plane.*Queued/)).toBeVisible();
  await pressButton(page, 'Stop timer');
  await submitClaim(page);
  await expect(getButton(page, /€64\.40.*Queued/)).toBeVisible();
  await openSegment(page, 'Leave');
  const date = organization.dates.getWeekday(1, 2);
  await fillLeaveRequest(page, {startDate: date, endDate: date});
  await pressButton(page, 'Send request');
  await expect(getButton(page, /Annual leave.*Queued/)).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Requests');
  const writes = recordWrites(page);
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

test('an entry whose response was lost is sent again and stored once', async ({
  organization,
  openApp,
}) => {
  test.slow();
  const employee = await setUpEmployee(organization);
  const page = await openApp(employee, {path: 'time'});
  await pressButton(page, 'Log time');
  await chooseOption(page, 'Project', 'Web shop');
  // The server receives each request, and the app receives no response.
  await page.route(isServerUrl, route => route.fetch());

  await pressButton(page, 'Save');
  await expect(getButton(page, 'Queued')).toBeVisible();
  await restartApp(page);
  await openTab(page, 'Time');
  await expect(page.getByRole('status').getByText(/^Offline/)).toBeVisible({
    timeout: 30_000,
  });
  await page.unrouteAll({behavior: 'ignoreErrors'});

  await expect(getButton(page, 'Queued')).toBeHidden({timeout: 45_000});
  await expect(page.getByTestId('time-entry')).toHaveCount(1);
  expect(await employee.api.list('/time-entries')).toHaveLength(1);
});

test('an invitation cannot be created offline', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'people/invite'});
  await expect(getButton(page, 'Create invitation')).toBeEnabled();

  await goOffline(page);

  await expect(getButton(page, 'Create invitation')).toBeDisabled();
  await expect(
    getVisibleText(page, 'You need a connection for this.'),
  ).toBeVisible();
});
