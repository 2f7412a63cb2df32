const {
  addTeam,
  createProject,
  createTask,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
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
