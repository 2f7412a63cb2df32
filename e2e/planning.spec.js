const {
  addTeam,
  approveFirstStep,
  chooseDate,
  chooseOption,
  createProject,
  createTask,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButton,
  requestWeekOfLeave,
  test,
} = require('./support');

test('a colleague sees Away and no leave type', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  const colleague = await organization.addMember({displayName: 'Aiko Sato'});
  const request = await requestWeekOfLeave(organization, employee);
  await approveFirstStep(organization.owner, request);

  const page = await openApp(colleague, {
    path: `away?date=${request.startDate}`,
  });

  await expect(getVisibleText(page, 'Jonas Lind').locator('..')).toContainText(
    'Away · ',
  );
  await expect(getVisibleText(page, 'Annual leave')).toBeHidden();
  await expectAccessible(page);
});

test('the task form warns when the assignee has asked for leave on the due date', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const request = await requestWeekOfLeave(organization, employee);
  const project = await createProject(manager);
  const page = await openApp(manager, {path: `projects/${project.id}`});

  await pressButton(page, 'New task');
  await chooseOption(page, 'Assignee', 'Jonas Lind');
  await chooseDate(page, 'Due date', request.startDate);

  await expect(
    getVisibleText(page, 'Jonas Lind has asked for leave on the due date.'),
  ).toBeVisible();
});

test('an approver reassigns a task that is due during the requested leave', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const colleague = await organization.addMember({displayName: 'Aiko Sato'});
  const request = await requestWeekOfLeave(organization, employee);
  const task = await createTask(manager, await createProject(manager), {
    assigneeId: employee.id,
    dueDate: request.startDate,
  });
  const page = await openApp(manager, {path: `leave/${request.id}`});

  await pressButton(page, 'Reassign Checkout flow');
  await chooseOption(page, 'New assignee', 'Aiko Sato');
  await pressButton(page, /^Reassign$/);

  await expect(
    getVisibleText(page, 'No task that you can see is due'),
  ).toBeVisible();
  const actual = await manager.api.get(`/tasks/${task.id}`);
  expect(actual.assigneeId).toBe(colleague.id);
});

test('an overloaded week opens its tasks', async ({organization, openApp}) => {
  const {owner, dates} = organization;
  const employee = await organization.addMember();
  await createTask(owner, await createProject(owner), {
    assigneeId: employee.id,
    // On any weekday, this is in the week after the one that Workload opens on.
    dueDate: dates.getDate(9),
    estimateHours: 46,
  });
  const page = await openApp(owner, {path: 'workload'});

  await pressButton(page, 'Next period');
  const row = getButton(page, /^Jonas Lind · 46 of 40 h · 6 h over/);
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();

  await expect(getButton(page, /^Checkout flow/)).toBeVisible();
});
