const {
  test,
  expect,
  expectAccessible,
  getVisibleText,
  openTab,
} = require('./support');

async function createProject(organization) {
  const manager = await organization.addMember({role: 'manager'});
  const project = await manager.api.post('/projects', {
    name: 'Web shop',
    startDate: organization.dates.today,
  });
  return {manager, project};
}

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

test('acceptance 4: marking a second of four tasks done shows 50% on the project card', async ({
  organization,
  openApp,
}) => {
  const {manager, project} = await createProject(organization);
  const tasks = await Promise.all(
    ['Catalogue', 'Cart', 'Checkout', 'Returns'].map(title =>
      manager.api.post('/tasks', {projectId: project.id, title}),
    ),
  );
  await manager.api.post(`/tasks/${tasks[0].id}/status`, {status: 'done'});
  const page = await openApp(manager);
  await openTab(page, 'Projects');
  const card = page.getByRole('button', {name: /Web shop/});
  await expect(card).toContainText('25%');

  await card.click();
  await page.getByRole('button', {name: /^Change status of Cart/}).click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Done · 2')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(card).toContainText('50%');
  await expect(card).toContainText('2 of 4');
});

test('an assignment arrives in a second browser with no reload', async ({
  organization,
  openApp,
}) => {
  const {manager, project} = await createProject(organization);
  const employee = await organization.addMember({managerId: manager.id});
  const employeePage = await openApp(employee, {path: 'tasks'});
  await expect(getVisibleText(employeePage, 'No open tasks')).toBeVisible();
  const managerPage = await openApp(manager, {path: `projects/${project.id}`});

  await getButton(managerPage, 'New task').click();
  await managerPage.getByRole('textbox', {name: 'Title'}).fill('Checkout flow');
  await managerPage.getByRole('button', {name: /^Assignee/}).click();
  await managerPage.getByRole('radio', {name: employee.displayName}).click();
  await getButton(managerPage, 'Create task').click();

  await expect(
    employeePage.getByRole('button', {name: /^Checkout flow/}),
  ).toBeVisible();
  await expectAccessible(employeePage);
});

test('a due date picked in São Paulo is stored and shown as that date', async ({
  organization,
  openApp,
}) => {
  const {manager, project} = await createProject(organization);
  const page = await openApp(manager, {
    path: `projects/${project.id}`,
    timezoneId: 'America/Sao_Paulo',
  });

  await getButton(page, 'New task').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Checkout flow');
  await page.getByRole('button', {name: /^Due date/}).click();
  await page.getByTestId('date-time-picker').fill('2099-03-12');
  await getButton(page, 'Done').click();
  await getButton(page, 'Create task').click();

  await expect(getVisibleText(page, 'Due 12 Mar 2099')).toBeVisible();
  const [actual] = await manager.api.list('/tasks');
  expect(actual.dueDate).toBe('2099-03-12');
});

test('a project is created, archived and restored', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'projects'});
  await getButton(page, 'Create project').first().click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Brand refresh');
  await getButton(page, 'Create project').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Archive project').click();
  await expect(getVisibleText(page, 'Archive Brand refresh?')).toBeVisible();
  await getButton(page, 'Archive project').click();
  await expect(getVisibleText(page, /This project is archived/)).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Restore project').click();

  await expect(getButton(page, 'New task')).toBeVisible();
});
