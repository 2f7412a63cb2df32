// A snapshot lists elements in the order that a screen reader meets them. Unlisted ones may lie between.
const {
  addTeam,
  createProject,
  createTask,
  createTimeEntry,
  expect,
  openTab,
  pressButton,
  requestWeekOfLeave,
  test,
} = require('./support');

/** Returns an employee and their task. They have also logged time and requested leave. */
async function setUpEmployee(organization) {
  const {dates} = organization;
  const {manager, employee} = await addTeam(organization);
  const project = await createProject(manager);
  const task = await createTask(manager, project, {assigneeId: employee.id});
  await manager.api.post(`/tasks/${task.id}/comments`, {body: 'Cards first'});
  await createTimeEntry(employee, project, {
    taskId: task.id,
    start: dates.getInstant(dates.today, '00:00'),
    end: dates.getInstant(dates.today, '00:30'),
  });
  await requestWeekOfLeave(organization, employee);
  return {employee, task};
}

function expectReadingOrder(page, snapshot) {
  return expect(page.locator('body')).toMatchAriaSnapshot(snapshot);
}

const TAB_SNAPSHOTS = {
  Home: `
    - button "New"
    - button "Filters"
    - button /^Notifications/
    - heading /Jonas/
    - button /timer/
    - button /^My open tasks/
    - button /^Due in 7 days/
    - button /^Annual leave/
    - heading "Project progress"
    - button "Web shop 0 of 1 · 0%"
    - tablist:
      - tab "Home" [selected]
      - tab "Projects"
      - tab "Time"
      - tab "Requests"
      - tab "More"`,
  Projects: `
    - heading "Projects"
    - button "Search"
    - button /All statuses/
    - button /Any owner/
    - button "Web shop Active 0% 0 of 1 No deadline"
    - tablist:
      - tab "Projects" [selected]`,
  Time: `
    - heading "Time"
    - button "Log time"
    - button /timer/
    - button "Previous week"
    - button "Next week"
    - img /^Monday/
    - img /^Sunday/
    - heading /^Today/
    - button /^Checkout flow/
    - heading "By project"
    - button "Submit week"
    - tablist:
      - tab "Time" [selected]`,
  Requests: `
    - heading "Requests"
    - button "Request leave"
    - tablist:
      - tab "Leave" [selected]
      - tab "Expenses"
    - button /^Annual leave.*of 25 left/
    - heading "Upcoming"
    - button /Annual leave.*Pending/
    - tablist:
      - tab "Requests" [selected]`,
  More: `
    - heading "More"
    - button "Jonas Lind Employee · Okafor Studio"
    - heading "Team"
    - button "People"
    - heading "Growth"
    - button "Performance"
    - heading "Account"
    - button "Settings"
    - tablist:
      - tab "More" [selected]`,
};

for (const [tabName, snapshot] of Object.entries(TAB_SNAPSHOTS)) {
  test(`${tabName} is read as header, content, tab bar`, async ({
    organization,
    openApp,
  }) => {
    const {employee} = await setUpEmployee(organization);
    const page = await openApp(employee);

    await openTab(page, tabName);

    await expectReadingOrder(page, snapshot);
  });
}

test('a task is read as title, actions, details, time, comments', async ({
  organization,
  openApp,
}) => {
  const {employee, task} = await setUpEmployee(organization);

  const page = await openApp(employee, {path: `tasks/${task.id}`});

  await expectReadingOrder(
    page,
    `
    - button "Back"
    - heading "Checkout flow"
    - button "Start timer"
    - group /^Due date,/
    - group "Priority, Medium"
    - button "Jonas Lind Assignee"
    - button "Web shop Project"
    - heading "Time"
    - button /00:00 – 00:30/
    - heading "Comments"
    - text: /Cards first/
    - textbox "Comment"
    - button "Send"`,
  );
});

test('a form is read field by field, with each error after its field', async ({
  organization,
  openApp,
}) => {
  const {employee} = await setUpEmployee(organization);
  const page = await openApp(employee, {path: 'expenses/new'});

  await pressButton(page, /^Submit$/);

  await expectReadingOrder(
    page,
    `
    - button "Back"
    - heading "New expense"
    - textbox "Amount"
    - alert: This field is required.
    - button /^Currency,/
    - button /^Project,/
    - button /^Date,/
    - button /^Category,/
    - alert: This field is required.
    - textbox /^Description/
    - heading /^Receipt/
    - button "Take a photo"
    - button "Save draft"
    - button "Submit"`,
  );
});

test('a sheet is read as title, close button, fields, main button', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner);

  await pressButton(page, 'Filters');

  await expectReadingOrder(
    page,
    `
    - dialog:
      - heading "Filters"
      - button "Close"
      - button /^Project,/
      - button /^Team member,/
      - button /^Date range,/
      - button "Done"`,
  );
});

// React Native's Modal, which the preview marks with aria-modal, is a window of its own on a
// phone. VoiceOver and TalkBack do not leave it.
test('a sheet is a modal window that holds nothing of the screen behind it', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner);

  await pressButton(page, 'Filters');

  const dialog = page.getByRole('dialog');
  await expect(dialog).toHaveAttribute('aria-modal', 'true');
  await expect(dialog.getByRole('heading')).toHaveText(['Filters']);
});

test('a screen hides the one that it covers', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner);

  await pressButton(page, /^Notifications/);

  await expect(
    page.getByRole('heading', {name: 'Notifications', exact: true}),
  ).toBeVisible();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(
    /My open tasks|tablist/,
  );
});
