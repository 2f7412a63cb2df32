const {
  addProjectMember,
  addTeam,
  chooseTime,
  createProject,
  createTask,
  createTimeEntry,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openLink,
  pressButton,
  pressButtons,
  test,
} = require('./support');

test('acceptance 5: starting a timer on task B ends the one on task A at that moment', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const project = await createProject(manager);
  const assignTask = title =>
    createTask(manager, project, {title, assigneeId: employee.id});
  const taskA = await assignTask('Checkout');
  const taskB = await assignTask('Search');
  const page = await openApp(employee, {path: `tasks/${taskA.id}`});
  await pressButton(page, 'Start timer');
  await expect(getButton(page, 'Checkout · Web shop')).toBeVisible();

  await openLink(page, `tasks/${taskB.id}`);
  await expect(page.getByRole('heading', {name: 'Search'})).toBeVisible();
  await pressButton(page, 'Start timer');

  await expect
    .poll(async () => (await employee.api.get('/timer')).running?.taskId)
    .toBe(taskB.id);
  const entries = await employee.api.list('/time-entries');
  expect(entries).toMatchObject([
    {taskId: taskB.id, end: null},
    {taskId: taskA.id, end: entries[0].start},
  ]);
  await openLink(page, 'time');
  await expect(getButton(page, 'Search · Web shop')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(1);
  await expectAccessible(page);
});

test('a rejected week is corrected, submitted again and approved', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const project = await createProject(manager);
  await addProjectMember(manager, project, employee);
  const {dates} = organization;
  const weekStart = dates.getWeekday(-1, 0);
  await createTimeEntry(employee, project, {
    note: 'Workshop',
    start: dates.getInstant(weekStart, '09:00'),
    end: dates.getInstant(weekStart, '19:00'),
  });
  const timesheet = await employee.api.post(`/timesheets/${weekStart}/submit`);
  const [{approvalId}] = timesheet.approvals;
  await manager.api.post(`/approvals/${approvalId}/reject`, {
    comment: 'It ended at five',
  });
  const page = await openApp(employee, {path: `time?date=${weekStart}`});
  await expect(getVisibleText(page, 'It ended at five')).toBeVisible();

  await pressButtons(page, /^Workshop/, 'Edit');
  await chooseTime(page, 'End', '17:00');
  await pressButtons(page, 'Save', 'Submit week', /^Submit$/);
  await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();

  const managerPage = await openApp(manager, {
    path: `timesheets/${timesheet.id}`,
  });
  await expect(getVisibleText(managerPage, '09:00 – 17:00')).toBeVisible();
  await pressButton(managerPage, 'Approve');
  await expect(getVisibleText(page, 'Week approved')).toBeVisible();
});
