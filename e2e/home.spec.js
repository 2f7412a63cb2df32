const {
  addTeam,
  chooseOption,
  createEmail,
  createLeaveType,
  createProject,
  createTask,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  signUp,
  submitOrganization,
  submitTask,
  test,
} = require('./support');

function getOpenTasksCard(page) {
  return getButton(page, /^My open tasks/);
}

/** The tasks are the owner's, and are due in two days. */
async function createProjectWithTasks({owner, dates}, name, taskCount) {
  const project = await createProject(owner, {name});
  for (let index = 0; index < taskCount; index += 1) {
    await createTask(owner, project, {
      title: `${name} task ${index + 1}`,
      assigneeId: owner.id,
      dueDate: dates.getDate(2),
    });
  }
}

/** Gives the owner "Checkout flow", due in 2 days, and "Product search", due in 60. */
async function createNearAndDistantTasks({owner, dates}) {
  const project = await createProject(owner);
  const assignTask = (title, dueDate) =>
    createTask(owner, project, {title, dueDate, assigneeId: owner.id});
  await assignTask('Checkout flow', dates.getDate(2));
  await assignTask('Product search', dates.getDate(60));
}

test('acceptance 1: a new user creates an organization and lands on an empty Home as owner', async ({
  openApp,
}) => {
  const page = await openApp();

  await signUp(page, {displayName: 'Maya Okafor', email: createEmail('maya')});
  await submitOrganization(page, 'Okafor Studio');

  await expect(getVisibleText(page, 'Welcome, Maya')).toBeVisible();
  await expect(getOpenTasksCard(page)).toContainText('0');
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'More');
  await expect(getVisibleText(page, 'Owner · Okafor Studio')).toBeVisible();
});

test('an empty Home leads the owner to the first invitation', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner);

  await pressButton(page, 'Invite your team');
  await expect(getVisibleText(page, 'Add your team')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Invite someone');

  await expect(getButton(page, 'Create invitation')).toBeVisible();
});

test('acceptance 3: an assigned task notifies the employee and appears on their Home', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const project = await createProject(manager);
  const employeePage = await openApp(employee);
  await expect(getOpenTasksCard(employeePage)).toContainText('0');
  const managerPage = await openApp(manager, {path: `projects/${project.id}`});

  await submitTask(managerPage, {
    title: 'Checkout flow',
    assigneeName: 'Jonas Lind',
  });

  await expect(getOpenTasksCard(employeePage)).toContainText('1');
  await pressButton(employeePage, /^Notifications/);
  await expect(getVisibleText(employeePage, 'Checkout flow')).toBeVisible();
});

test("acceptance 9: a project filter shows only that project's figures, after a restart too", async ({
  organization,
  openApp,
}) => {
  await createProjectWithTasks(organization, 'Web shop', 2);
  await createProjectWithTasks(organization, 'Brand refresh', 3);
  const page = await openApp(organization.owner);
  await expect(getOpenTasksCard(page)).toContainText('5');

  await pressButton(page, 'Filters');
  await chooseOption(page, 'Project', 'Web shop');
  await pressButton(page, 'Done');
  await expect(getOpenTasksCard(page)).toContainText('2');
  await restartApp(page);

  await expect(getOpenTasksCard(page)).toContainText('2');
  await expect(getButton(page, /^Due in 7 days/)).toContainText(/days\s*2/);
  await expect(getVisibleText(page, 'Brand refresh')).toHaveCount(0);
  await expectAccessible(page);
});

test("a member filter shows that person's tasks", async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const project = await createProject(manager);
  await createTask(manager, project, {assigneeId: employee.id});
  const page = await openApp(manager);
  await expect(getOpenTasksCard(page)).toContainText('0');

  await pressButton(page, 'Filters');
  await chooseOption(page, 'Team member', 'Jonas Lind');
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Open tasks/)).toContainText('1');
});

test('a date range counts only the tasks that are due in it', async ({
  organization,
  openApp,
}) => {
  await createNearAndDistantTasks(organization);
  const page = await openApp(organization.owner);
  await expect(getOpenTasksCard(page)).toContainText('2');

  await pressButton(page, 'Filters');
  await chooseOption(page, 'Date range', 'Next 30 days');
  await pressButton(page, 'Done');

  await expect(getOpenTasksCard(page)).toContainText('1');
});

test('"Due in 7 days" opens only the tasks that it counts', async ({
  organization,
  openApp,
}) => {
  await createNearAndDistantTasks(organization);
  const page = await openApp(organization.owner);

  await pressButton(page, /^Due in 7 days/);

  await expect(getButton(page, /^Checkout flow/)).toBeVisible();
  await expect(getButton(page, /^Product search/)).toBeHidden();
});

test('the leave card opens the balances', async ({organization, openApp}) => {
  await createLeaveType(organization.owner);
  const page = await openApp(organization.owner);

  await pressButton(page, /^Annual leave/);

  await expect(getButton(page, '25 of 25 left')).toBeVisible();
});
