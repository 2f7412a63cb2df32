const {
  expect,
  expectAccessible,
  getVisibleText,
  restartApp,
  test,
} = require('./support');
const {createEmail} = require('./support/organization');

const getCard = (page, label) =>
  page.getByRole('button', {name: new RegExp(`^${label}`)});

async function createProjectWithTasks({owner, dates}, name, taskCount) {
  const project = await owner.api.post('/projects', {
    name,
    startDate: dates.today,
  });
  for (let index = 0; index < taskCount; index += 1) {
    await owner.api.post('/tasks', {
      projectId: project.id,
      title: `${name} task ${index + 1}`,
      assigneeId: owner.id,
      dueDate: dates.getDate(2),
    });
  }
}

test('acceptance 1: a new user creates an organization and lands on an empty Home as owner', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.getByRole('button', {name: 'Create an account'}).click();
  await page.getByRole('textbox', {name: 'Full name'}).fill('Maya Okafor');
  await page.getByRole('textbox', {name: 'Email'}).fill(createEmail('maya'));
  await page.getByRole('textbox', {name: 'Password'}).fill('a long password');
  await page.getByRole('button', {name: 'Create account'}).click();
  await page.getByRole('button', {name: 'Create organization'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Okafor Studio');
  await page.getByRole('button', {name: 'Create organization'}).click();

  await expect(getVisibleText(page, 'Welcome, Maya')).toBeVisible();
  await expect(getCard(page, 'My open tasks')).toContainText('0');
  await expect(getVisibleText(page, 'No projects yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('tab-More').click();
  await expect(getVisibleText(page, 'Owner · Okafor Studio')).toBeVisible();
});

test('acceptance 3: an assigned task notifies the employee and appears on their Home', async ({
  organization,
  openApp,
}) => {
  const manager = await organization.addMember({role: 'manager'});
  const employee = await organization.addMember({managerId: manager.id});
  const project = await manager.api.post('/projects', {
    name: 'Web shop',
    startDate: organization.dates.today,
  });
  const employeePage = await openApp(employee);
  await expect(getCard(employeePage, 'My open tasks')).toContainText('0');

  const page = await openApp(manager, {path: `projects/${project.id}`});
  await page.getByRole('button', {name: 'New task'}).last().click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Checkout flow');
  await page.getByRole('button', {name: /^Assignee/}).click();
  await page.getByRole('radio', {name: 'Jonas Lind'}).click();
  await page.getByRole('button', {name: 'Create task'}).click();

  await expect(getCard(employeePage, 'My open tasks')).toContainText('1');
  await employeePage.getByRole('button', {name: /^Notifications/}).click();
  await expect(getVisibleText(employeePage, /Checkout flow/)).toBeVisible();
});

test("acceptance 9: a project filter shows only that project's figures, after a restart too", async ({
  organization,
  openApp,
}) => {
  await createProjectWithTasks(organization, 'Web shop', 2);
  await createProjectWithTasks(organization, 'Brand refresh', 3);
  const page = await openApp(organization.owner);
  await expect(getCard(page, 'My open tasks')).toContainText('5');

  await page.getByRole('button', {name: 'Filters'}).click();
  await page.getByRole('button', {name: 'Project, All projects'}).click();
  await page.getByRole('radio', {name: 'Web shop'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(getCard(page, 'My open tasks')).toContainText('2');
  await restartApp(page);

  await expect(getCard(page, 'My open tasks')).toContainText('2');
  await expect(getCard(page, 'Due in 7 days')).toContainText(/days\s*2/);
  await expect(getVisibleText(page, 'Brand refresh')).toHaveCount(0);
  await expectAccessible(page);
});
