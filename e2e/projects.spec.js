const {
  addProjectMember,
  addTeam,
  choosePickerOption,
  createExpense,
  createProject,
  createTask,
  createTimeEntry,
  expect,
  expectAccessible,
  fillField,
  getButton,
  getVisibleText,
  openSegment,
  pressButton,
  pressButtons,
  submitTask,
  test,
} = require('./support');

test('acceptance 4: marking a second of four tasks done shows 50% on the project card', async ({
  organization,
  openApp,
}) => {
  const manager = await organization.addMember({role: 'manager'});
  const project = await createProject(manager);
  const [firstTask] = await Promise.all(
    ['Catalogue', 'Cart', 'Checkout', 'Returns'].map(title =>
      createTask(manager, project, {title}),
    ),
  );
  await manager.api.post(`/tasks/${firstTask.id}/status`, {status: 'done'});
  const page = await openApp(manager, {path: 'projects'});
  const card = getButton(page, 'Web shop');
  await expect(card).toContainText('25%');

  await card.click();
  await pressButtons(page, /^Change status of Cart/, /^Done$/);
  await expect(getVisibleText(page, 'Done · 2')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(card).toContainText('50%');
  await expect(card).toContainText('2 of 4');
});

test('an assignment arrives in an open task list with no reload', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const project = await createProject(manager);
  const page = await openApp(employee, {path: 'tasks'});
  await expect(getVisibleText(page, 'No open tasks')).toBeVisible();

  await createTask(manager, project, {assigneeId: employee.id});

  await expect(getButton(page, /^Checkout flow/)).toBeVisible();
  await expectAccessible(page);
});

test('a due date picked in São Paulo is stored and shown as that date', async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  const project = await createProject(owner);
  const page = await openApp(owner, {
    path: `projects/${project.id}`,
    timezoneId: 'America/Sao_Paulo',
  });

  await submitTask(page, {title: 'Checkout flow', dueDate: '2099-03-12'});

  await expect(getVisibleText(page, 'Due 12 Mar 2099')).toBeVisible();
  const [actual] = await owner.api.list('/tasks');
  expect(actual.dueDate).toBe('2099-03-12');
});

test('an archived project can be restored', async ({organization, openApp}) => {
  const project = await createProject(organization.owner);
  const page = await openApp(organization.owner, {
    path: `projects/${project.id}`,
  });
  await pressButtons(page, 'More actions', 'Archive project');
  await expect(getVisibleText(page, 'Archive Web shop?')).toBeVisible();
  await pressButton(page, 'Archive project');
  await expect(getVisibleText(page, 'This project is archived')).toBeVisible();

  await pressButtons(page, 'More actions', 'Restore project');

  await expect(getButton(page, 'New task')).toBeVisible();
});

test('the grid has two columns', async ({organization, openApp}) => {
  const names = ['Archive scan', 'Brand refresh', 'Web shop'];
  await Promise.all(
    names.map(name => createProject(organization.owner, {name})),
  );

  const page = await openApp(organization.owner, {path: 'projects'});

  const [firstBox, secondBox, thirdBox] = await Promise.all(
    names.map(name => getButton(page, name).boundingBox()),
  );
  expect(secondBox.y).toBe(firstBox.y);
  expect(thirdBox.x).toBe(firstBox.x);
});

test("the owner filter leaves only that person's projects", async ({
  organization,
  openApp,
}) => {
  const manager = await organization.addMember({role: 'manager'});
  await createProject(manager, {name: 'Web shop'});
  await createProject(organization.owner, {name: 'Brand refresh'});
  const page = await openApp(organization.owner, {path: 'projects'});
  await expect(getButton(page, 'Brand refresh')).toBeVisible();

  await pressButton(page, 'Any owner');
  await page.getByRole('radio', {name: 'Tomás Keller'}).click();

  await expect(getButton(page, 'Brand refresh')).toBeHidden();
  await expect(getButton(page, 'Web shop')).toBeVisible();
});

test("a project's tabs list its time, expenses and members", async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const {today, getInstant} = organization.dates;
  const project = await createProject(manager);
  await addProjectMember(manager, project, employee);
  await createTimeEntry(employee, project, {
    start: getInstant(today, '09:00'),
    end: getInstant(today, '10:30'),
  });
  await createExpense(employee, project, {date: today});
  const page = await openApp(manager, {path: `projects/${project.id}`});

  await openSegment(page, 'Time');
  await expect(getVisibleText(page, '09:00 – 10:30')).toBeVisible();
  await openSegment(page, 'Expenses');
  await expect(getButton(page, '€64.40')).toBeVisible();
  await openSegment(page, 'Members');
  await expect(getButton(page, 'Remove Jonas Lind')).toBeVisible();
});

test('an edited project shows its new status in the grid', async ({
  organization,
  openApp,
}) => {
  await createProject(organization.owner);
  const page = await openApp(organization.owner, {path: 'projects'});

  await pressButtons(page, 'Web shop', 'More actions', 'Edit project');
  await choosePickerOption(page, 'Status', 'On hold');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await pressButton(page, 'Back');

  await expect(getButton(page, /Web shop.*On hold/)).toBeVisible();
});

test('a task is saved with its priority, estimate and description', async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  const project = await createProject(owner);
  const page = await openApp(owner, {path: `projects/${project.id}`});

  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Checkout flow');
  await choosePickerOption(page, 'Priority', 'High');
  await fillField(page, 'Estimate', '6.5');
  await fillField(page, 'Description', 'Cards first');
  await pressButton(page, 'Create task');

  await expect
    .poll(() => owner.api.list('/tasks'))
    .toMatchObject([
      {priority: 'high', estimateHours: 6.5, description: 'Cards first'},
    ]);
});
