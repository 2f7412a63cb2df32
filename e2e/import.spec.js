const {randomUUID} = require('node:crypto');

const {createAccount} = require('../dev/accounts');
const {
  chooseDate,
  createEmail,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openLink,
  pressButton,
  test,
} = require('./support');
const {chooseCsvFile} = require('./support/importFile');

const MAX_PERSON_COUNT = 10_000;

async function openPreview(openApp, organization, lines) {
  const page = await openApp(organization.owner, {path: 'people/import'});
  await chooseCsvFile(page, 'Choose a file', lines);
  return page;
}

async function confirmImport(page, inviteTiming) {
  await pressButton(page, /^Import \d+ people/);
  await page.getByRole('radio', {name: inviteTiming}).click();
  await pressButton(page, /^Import$/);
  await expect(getVisibleText(page, 'Import complete')).toBeVisible();
}

async function findMember(organization, search) {
  const [member] = await organization.owner.api.list('/members', {search});
  return member;
}

async function joinAsImported(serverUrl, organization, name) {
  const member = await findMember(organization, name);
  const account = await createAccount(serverUrl, member);
  await account.api.post('/invites/accept', {code: member.inviteCode});
  return {...member, ...account};
}

async function chooseMember(page, label, name) {
  await pressButton(page, label);
  await page.getByRole('radio', {name}).click();
}

test('ambiguous dates are imported in the order that HR chooses', async ({
  organization,
  openApp,
}) => {
  const page = await openPreview(openApp, organization, [
    'Email,Name,Role,Team,Manager email,Hire date',
    'zoe@example.com,Zoë Müller,manager,"Design, Brand",,03/04/2021',
    `joao@example.com,João O'Brien,employee,"Design, Brand",zoe@example.com,11/02/2023`,
    'renee@example.com,Renée Núñez,hr,People,,07/05/2019',
  ]);
  await expect(
    getVisibleText(page, 'Dates in the column “Hire date”'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', {name: 'Month first'}).click();
  await confirmImport(page, 'Send later');

  await expect(
    getVisibleText(page, '3 imported people have not been invited yet.'),
  ).toBeVisible();
  const actual = await findMember(organization, 'zoe@example.com');
  expect(actual).toMatchObject({hireDate: '2021-03-04', inviteCode: null});
});

test('the preview of the largest file draws only the rows on screen', async ({
  organization,
  openApp,
}) => {
  const lines = Array.from(
    {length: MAX_PERSON_COUNT},
    (_, index) => `person${index}@example.com`,
  );

  const page = await openPreview(openApp, organization, ['Email', ...lines]);

  await expect(
    page.getByRole('button', {name: 'Import 10,000 people'}),
  ).toBeVisible();
  await expect(getVisibleText(page, 'person0@example.com')).toBeVisible();
  expect(await page.getByText('@example.com').count()).toBeLessThan(100);
});

test('an imported company plans around a leave request', async ({
  organization,
  openApp,
  serverUrl,
}) => {
  test.slow();
  const {owner, dates} = organization;
  const [monday, tuesday, wednesday, friday] = [0, 1, 2, 4].map(dayIndex =>
    dates.getWeekday(2, dayIndex),
  );
  const leaveType = await owner.api.post('/leave-types', {
    name: 'Annual leave',
    annualDays: 20,
  });
  const managerEmail = createEmail('zoe');

  const ownerPage =
    await test.step('the owner imports the company', async () => {
      const page = await openPreview(openApp, organization, [
        'Email,Name,Role,Team,Manager email,Hire date,Annual leave entitled,Annual leave used',
        `${managerEmail},Zoë Müller,manager,Design,,2021-03-15,28,0`,
        `${createEmail('joao')},João Pereira,employee,Design,${managerEmail},2023-11-02,25,3`,
        `${createEmail('renee')},Renée Núñez,employee,Design,${managerEmail},2019-07-24,25,0`,
      ]);
      await confirmImport(page, 'Send now');
      return page;
    });
  const [manager, requester, colleague] = await Promise.all(
    ['Zoë Müller', 'João Pereira', 'Renée Núñez'].map(name =>
      joinAsImported(serverUrl, organization, name),
    ),
  );

  await test.step('the owner adds a holiday', async () => {
    await openLink(ownerPage, 'leave-settings');
    await pressButton(ownerPage, 'Add calendar');
    await fillField(ownerPage, 'Name', 'Lisbon');
    await pressButton(ownerPage, 'Save');
    await pressButton(ownerPage, 'Add a holiday');
    await fillField(ownerPage, 'Name', 'Founding day');
    await chooseDate(ownerPage, 'Date', wednesday);
    await pressButton(ownerPage, /^Add$/);
    await expect(getVisibleText(ownerPage, 'Holiday added')).toBeVisible();
  });

  const request = await requester.api.post('/leave-requests', {
    id: randomUUID(),
    leaveTypeId: leaveType.id,
    startDate: monday,
    endDate: friday,
  });
  const project = await manager.api.post('/projects', {
    name: 'Web shop',
    startDate: dates.today,
  });
  const page = await openApp(manager, {path: `projects/${project.id}`});

  await test.step('the manager assigns a task into the requested leave', async () => {
    await pressButton(page, 'New task');
    await fillField(page, 'Title', 'Payment testing');
    await chooseMember(page, /^Assignee/, requester.displayName);
    await chooseDate(page, 'Due date', tuesday);
    await expect(
      getVisibleText(page, 'João Pereira has asked for leave on the due date.'),
    ).toBeVisible();
    await pressButton(page, 'Create task');
    await expect(page.getByRole('button', {name: 'Create task'})).toBeHidden();
  });

  await test.step('the manager reassigns the task and approves', async () => {
    await openLink(page, 'requests');
    await page.getByRole('tab', {name: 'To approve'}).click();
    await pressButton(page, requester.displayName);
    await pressButton(page, 'Reassign Payment testing');
    await chooseMember(page, /^New assignee/, colleague.displayName);
    await pressButton(page, /^Reassign$/);
    await expect(
      getVisibleText(page, 'No task that you can see is due'),
    ).toBeVisible();
    await pressButton(page, /^Approve$/);
  });

  await expect
    .poll(() => requester.api.get(`/leave-requests/${request.id}`))
    .toMatchObject({status: 'approved', days: 4});
  const [task] = await manager.api.list('/tasks', {projectId: project.id});
  expect(task.assigneeId).toBe(colleague.id);
});
