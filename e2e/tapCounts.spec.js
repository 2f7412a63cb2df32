// Each test starts the app and presses as many buttons as its name says.
const {
  addTeam,
  createLeaveType,
  createProject,
  createTask,
  createTimeEntry,
  expect,
  getVisibleText,
  pressButton,
  pressButtons,
  requestWeekOfLeave,
  test,
} = require('./support');

test('resuming the last timer takes one tap', async ({
  organization,
  openApp,
}) => {
  const {owner, dates} = organization;
  await createTimeEntry(owner, await createProject(owner), {
    start: dates.getInstant(dates.getDate(-1), '09:00'),
    end: dates.getInstant(dates.getDate(-1), '10:00'),
  });
  const page = await openApp(owner);

  await pressButton(page, /^Resume/);

  await expect(page.getByTestId('running-timer')).toContainText('Web shop');
});

test('approving a request takes three taps', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const request = await requestWeekOfLeave(organization, employee);
  const page = await openApp(manager);

  await pressButtons(page, /^To approve/, /^Jonas Lind/, /^Approve$/);

  await expect(getVisibleText(page, 'Request approved')).toBeVisible();
  const actual = await employee.api.get(`/leave-requests/${request.id}`);
  expect(actual.status).toBe('approved');
});

test('marking a task done takes three taps', async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  const project = await createProject(owner);
  const task = await createTask(owner, project, {assigneeId: owner.id});
  const page = await openApp(owner);

  await pressButtons(page, /^My open tasks/, /^Change status/, /^Done$/);

  await expect
    .poll(() => owner.api.get(`/tasks/${task.id}`))
    .toMatchObject({status: 'done'});
});

for (const [actionName, fieldLabel] of [
  ['Request leave', 'First day'],
  ['Claim an expense', 'Amount'],
]) {
  test(`opening "${actionName}" takes two taps`, async ({
    organization,
    openApp,
  }) => {
    const {owner} = organization;
    await createProject(owner);
    await createLeaveType(owner);
    const page = await openApp(owner);

    await pressButtons(page, /^New$/, actionName);

    await expect(getVisibleText(page, fieldLabel, {exact: true})).toBeVisible();
  });
}
