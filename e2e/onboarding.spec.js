const {
  test,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  pressButton,
  runJobs,
} = require('./support');

async function chooseOption(page, fieldName, optionName) {
  await page.getByRole('button', {name: fieldName}).click();
  await page.getByRole('radio', {name: optionName}).click();
}

async function addStep(page, title) {
  await pressButton(page, 'Add a step');
  await fillField(page, 'What to do', title);
  await pressButton(page, 'Apply');
  await expect(page.getByTestId('sheet')).toBeHidden();
}

test('HR builds and assigns a checklist, and sees the new hire tick a step on Home', async ({
  organization,
  openApp,
}) => {
  const newHire = await organization.addMember({
    hireDate: organization.dates.getDate(-2),
  });
  const hrPage = await openApp(organization.owner, {
    path: 'onboarding?segment=templates',
  });
  await hrPage.getByRole('button', {name: 'New template'}).first().click();
  await fillField(hrPage, 'Name', 'First week');
  await addStep(hrPage, 'Read the handbook');
  await addStep(hrPage, 'Meet the team');
  await pressButton(hrPage, 'Save');
  await pressButton(hrPage, 'Assign First week');
  await chooseOption(hrPage, /^New hire/, /Jonas Lind/);
  await pressButton(hrPage, 'Assign');
  await hrPage.getByRole('tab', {name: 'People'}).click();
  await expect(getVisibleText(hrPage, '2 overdue')).toBeVisible();

  const newHirePage = await openApp(newHire);
  await newHirePage.getByRole('checkbox', {name: /Read the handbook/}).click();

  await expect(getVisibleText(newHirePage, '1 of 2 done')).toBeVisible();
  await expect(getVisibleText(hrPage, '1 overdue')).toBeVisible();
  await expectAccessible(newHirePage);
  await expectAccessible(hrPage);
});

test('a rule made in the app gives the next new hire their checklist', async ({
  organization,
  openApp,
}) => {
  await organization.owner.api.post('/onboarding-templates', {
    name: 'First week',
    steps: [
      {title: 'Read the handbook', ownerRole: 'employee', dueOffsetDays: 1},
    ],
  });
  const page = await openApp(organization.owner, {path: 'workflows'});
  await pressButton(page, 'Add a rule');
  await chooseOption(page, /^When,/, /a new hire joins/);
  await chooseOption(page, /^Then/, 'assign a checklist');
  await chooseOption(page, /^Template/, /First week/);
  await pressButton(page, 'Save');
  await expect(
    getVisibleText(
      page,
      'When a new hire joins, assign the checklist “First week”',
    ),
  ).toBeVisible();
  await expectAccessible(page);

  const newHirePage = await openApp(await organization.addMember({}));

  await expect(
    newHirePage.getByRole('checkbox', {name: /Read the handbook/}),
  ).toBeVisible();
});

test('the notification of an overdue task opens that task', async ({
  organization,
  openApp,
}) => {
  const {owner, dates} = organization;
  const assignee = await organization.addMember({});
  const project = await owner.api.post('/projects', {
    name: 'Web shop',
    startDate: dates.getDate(-7),
  });
  await owner.api.post('/tasks', {
    projectId: project.id,
    title: 'Checkout flow',
    assigneeId: assignee.id,
    dueDate: dates.getDate(-2),
  });
  await runJobs();
  const page = await openApp(assignee, {path: 'notifications'});

  await page.getByRole('button', {name: /Task overdue/}).click();

  await expect(getVisibleText(page, 'Checkout flow')).toBeVisible();
});
