const {randomUUID} = require('node:crypto');

const {
  chooseOption,
  expect,
  expectAccessible,
  getVisibleText,
  goOffline,
  goOnline,
  openLink,
  openTab,
  pressButton,
  restartApp,
  test,
} = require('./support');

/** Returns an employee with a manager, and the tasks "Checkout" and "Search" of one project. */
async function addEmployeeWithTasks(organization) {
  const manager = await organization.addMember({role: 'manager'});
  const employee = await organization.addMember({managerId: manager.id});
  const project = await manager.api.post('/projects', {
    name: 'Web shop',
    startDate: organization.dates.today,
  });
  const addTask = title =>
    manager.api.post('/tasks', {
      projectId: project.id,
      title,
      assigneeId: employee.id,
    });
  return {
    manager,
    employee,
    project,
    checkout: await addTask('Checkout'),
    search: await addTask('Search'),
  };
}

test('acceptance 5: starting a timer on task B ends the one on task A at that moment', async ({
  organization,
  openApp,
}) => {
  const {employee, checkout, search} = await addEmployeeWithTasks(organization);
  const page = await openApp(employee, {path: `tasks/${checkout.id}`});
  await pressButton(page, 'Start timer');
  await expect(
    page.getByRole('button', {name: /Checkout · Web shop/}),
  ).toBeVisible();

  await openLink(page, `tasks/${search.id}`);
  await expect(page.getByRole('heading', {name: 'Search'})).toBeVisible();
  await pressButton(page, 'Start timer');

  await expect
    .poll(async () => (await employee.api.get('/timer')).running?.taskId)
    .toBe(search.id);
  const [second, first, ...others] = await employee.api.list('/time-entries');
  expect(first).toMatchObject({taskId: checkout.id, end: second.start});
  expect(others).toEqual([]);
  await openLink(page, 'time');
  await expect(
    page.getByRole('button', {name: /Search · Web shop/}),
  ).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(1);
  await expectAccessible(page);
});

test('a timer and an entry made offline survive a restart and arrive once', async ({
  organization,
  openApp,
}) => {
  const {employee} = await addEmployeeWithTasks(organization);
  const page = await openApp(employee, {path: 'projects'});
  await expect(getVisibleText(page, 'Web shop')).toBeVisible();
  await openTab(page, 'Time');
  await expect(getVisibleText(page, 'No time in this week')).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Start timer');
  await chooseOption(page, 'Project', 'Web shop');
  await pressButton(page.getByTestId('sheet'), 'Start timer');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.getByRole('button', {name: 'Log time'}).first().click();
  await chooseOption(page, 'Project', 'Web shop');
  await page.getByLabel('Note (optional)').fill('On the plane');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', {name: /On the plane.*Queued/}),
  ).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Time');
  await expect(page.getByRole('timer')).toBeVisible();
  await pressButton(page, 'Stop timer');
  await expect(page.getByRole('button', {name: /Queued/})).toHaveCount(2);
  await goOnline(page);

  await expect(page.getByRole('button', {name: /Queued/})).toHaveCount(0);
  const entries = await employee.api.list('/time-entries');
  expect(entries.map(entry => entry.note).sort()).toEqual(['', 'On the plane']);
  expect(entries.filter(entry => entry.end === null)).toEqual([]);
});

test('a server that stops answering counts as offline, and a lost response adds no second entry', async ({
  organization,
  openApp,
}) => {
  test.slow();
  const {employee} = await addEmployeeWithTasks(organization);
  const page = await openApp(employee, {path: 'time'});
  await pressButton(page, 'Log time');
  await chooseOption(page, 'Project', 'Web shop');
  const isServerUrl = url => /^\/(api\/|healthz)/.test(url.pathname);
  // The server receives each request, and the app receives no response.
  await page.route(isServerUrl, route => route.fetch());

  await pressButton(page, 'Save');
  await expect(page.getByRole('button', {name: /Queued/})).toBeVisible();
  await restartApp(page);
  await openTab(page, 'Time');
  await expect(page.getByRole('status').getByText(/^Offline/)).toBeVisible({
    timeout: 30_000,
  });
  await page.unrouteAll({behavior: 'ignoreErrors'});

  await expect(page.getByRole('button', {name: /Queued/})).toHaveCount(0, {
    timeout: 45_000,
  });
  await expect(page.getByTestId('time-entry')).toHaveCount(1);
  expect(await employee.api.list('/time-entries')).toHaveLength(1);
});

test('a rejected week is corrected, submitted again and approved', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, project} = await addEmployeeWithTasks(organization);
  const {dates} = organization;
  const weekStart = dates.getWeekday(-1, 0);
  await employee.api.post('/time-entries', {
    id: randomUUID(),
    projectId: project.id,
    note: 'Workshop',
    start: dates.getInstant(weekStart, '09:00'),
    end: dates.getInstant(weekStart, '19:00'),
  });
  const week = await employee.api.post(`/timesheets/${weekStart}/submit`);
  await manager.api.post(`/approvals/${week.approvals[0].approvalId}/reject`, {
    comment: 'It ended at five',
  });
  const page = await openApp(employee, {path: `time?date=${weekStart}`});
  await expect(getVisibleText(page, /It ended at five/)).toBeVisible();

  await page.getByRole('button', {name: /^Workshop/}).click();
  await pressButton(page, 'Edit');
  await page.getByRole('button', {name: /^End,/}).click();
  await page.getByTestId('date-time-picker').fill('17:00');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await pressButton(page, 'Submit week');
  await pressButton(page, /^Submit$/);
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();

  const managerPage = await openApp(manager, {path: `timesheets/${week.id}`});
  await expect(getVisibleText(managerPage, /09:00 – 17:00/)).toBeVisible();
  await pressButton(managerPage, 'Approve');
  await expect(getVisibleText(page, 'Week approved')).toBeVisible();
});
