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

/** Imports a manager and two of their reports, who all accept their invitations. */
async function importTeam({owner}, serverUrl) {
  const managerEmail = createEmail('manager');
  const rows = [
    [managerEmail, 'Tomás Keller', 'manager', '', '2021-03-15'],
    [
      createEmail('jonas'),
      'Jonas Lind',
      'employee',
      managerEmail,
      '2022-05-02',
    ],
    [createEmail('aiko'), 'Aiko Sato', 'employee', managerEmail, '2023-11-20'],
  ];
  await owner.api.upload('POST', '/member-imports', {
    name: 'people.csv',
    type: 'text/csv',
    content: ['Email,Name,Role,Manager email,Hire date', ...rows].join('\n'),
  });
  await owner.api.post('/invites/unsent/send');
  const members = await owner.api.list('/members');
  return Promise.all(
    rows.map(async ([email, displayName]) => {
      const account = await createAccount(serverUrl, {email, displayName});
      const code = members.find(member => member.email === email).inviteCode;
      return {
        ...(await account.api.post('/invites/accept', {code})),
        ...account,
      };
    }),
  );
}

async function addHoliday({owner}, date) {
  const calendar = await owner.api.post('/holiday-calendars', {
    name: 'Lisbon',
    isDefault: true,
  });
  await owner.api.post(`/holiday-calendars/${calendar.id}/holidays`, {
    date,
    name: 'Founding day',
  });
}

/** Requests Monday to Friday of the week after next. */
async function requestLeave({owner, dates}, employee) {
  const leaveType = await owner.api.post('/leave-types', {
    name: 'Annual leave',
    annualDays: 25,
  });
  return employee.api.post('/leave-requests', {
    id: randomUUID(),
    leaveTypeId: leaveType.id,
    startDate: dates.getWeekday(2, 0),
    endDate: dates.getWeekday(2, 4),
  });
}

test('in an imported company, the approver reassigns a task that falls into requested leave, then approves', async ({
  organization,
  openApp,
  serverUrl,
}) => {
  const {today, getWeekday} = organization.dates;
  const [manager, jonas, aiko] = await importTeam(organization, serverUrl);
  await addHoliday(organization, getWeekday(2, 4));
  const request = await requestLeave(organization, jonas);
  const project = await manager.api.post('/projects', {
    name: 'Web shop',
    startDate: today,
  });
  const page = await openApp(manager, {
    path: `tasks/form?projectId=${project.id}`,
  });

  await fillField(page, 'Title', 'Payment testing');
  await pressButton(page, /^Assignee/);
  await page.getByRole('radio', {name: /Jonas Lind/}).click();
  await chooseDate(page, 'Due date', getWeekday(2, 1));
  await expect(
    getVisibleText(page, 'Jonas Lind has asked for leave on the due date.'),
  ).toBeVisible();
  await pressButton(page, 'Create task');
  await expect(page.getByRole('button', {name: 'Create task'})).toBeHidden();

  await openLink(page, 'requests?segment=approvals');
  await pressButton(page, /^Jonas Lind.*4 days/);
  await pressButton(page, 'Reassign Payment testing');
  await pressButton(page, /^New assignee/);
  await page.getByRole('radio', {name: /Aiko Sato/}).click();
  await pressButton(page, 'Reassign');
  await expect(
    getVisibleText(page, /^No task that you can see is due/),
  ).toBeVisible();
  await pressButton(page, 'Approve');
  await expect(getVisibleText(page, 'Request approved')).toBeVisible();

  expect(await jonas.api.get(`/leave-requests/${request.id}`)).toMatchObject({
    status: 'approved',
    days: 4,
  });
  expect(await aiko.api.list('/tasks', {assigneeId: aiko.id})).toMatchObject([
    {title: 'Payment testing'},
  ]);
});

test('a colleague sees Away and no leave type', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  const colleague = await organization.addMember({displayName: 'Aiko Sato'});
  const {approvals, startDate} = await requestLeave(organization, employee);
  await organization.owner.api.post(
    `/approvals/${approvals[0].approvalId}/approve`,
  );

  const page = await openApp(colleague, {path: `away?date=${startDate}`});

  await expect(getVisibleText(page, 'Jonas Lind').locator('..')).toContainText(
    'Away · ',
  );
  await expect(getVisibleText(page, 'Annual leave')).toBeHidden();
  await expectAccessible(page);
});

test('an overloaded week opens its tasks', async ({organization, openApp}) => {
  const {owner, dates} = organization;
  const employee = await organization.addMember();
  const project = await owner.api.post('/projects', {
    name: 'Web shop',
    startDate: dates.today,
  });
  await owner.api.post('/tasks', {
    projectId: project.id,
    title: 'Checkout flow',
    assigneeId: employee.id,
    // On any weekday, this is in the week after the one that Workload opens on.
    dueDate: dates.getDate(9),
    estimateHours: 46,
  });
  const page = await openApp(owner, {path: 'workload'});

  await pressButton(page, 'Next period');
  const row = page.getByRole('button', {
    name: /^Jonas Lind · 46 of 40 h · 6 h over/,
  });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();

  await expect(
    page.getByRole('button', {name: /^Checkout flow/}),
  ).toBeVisible();
});
