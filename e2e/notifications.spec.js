const {
  createProject,
  createTask,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openLink,
  pressButton,
  runJobs,
  test,
} = require('./support');

async function assignTask({owner}, assignee, fields) {
  const project = await createProject(owner);
  return createTask(owner, project, {assigneeId: assignee.id, ...fields});
}

function getUnreadRow(page) {
  return getButton(page, /^Unread.*Checkout flow/);
}

function getTaskHeading(page) {
  return page.getByRole('heading', {name: 'Checkout flow'});
}

test('a notification opens its task and is read afterwards', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  await assignTask(organization, employee);
  const page = await openApp(employee, {path: 'notifications'});
  await expect(getUnreadRow(page)).toBeVisible();
  await expectAccessible(page);

  await getUnreadRow(page).click();
  await expect(getTaskHeading(page)).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^New task.*Checkout flow/)).toBeVisible();
});

test('a push message shows an alert that opens its record', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  const task = await assignTask(organization, employee);
  const [notification] = await employee.api.list('/notifications');
  const page = await openApp(employee);
  await page.waitForFunction(() => window.crewlineFakes.push.registeredToken);

  await page.evaluate(message => window.crewlineFakes.push.emit(message), {
    id: notification.id,
    title: notification.title,
    data: {
      notificationId: notification.id,
      subjectType: 'task',
      subjectId: task.id,
    },
  });
  await page.waitForFunction(
    () => window.crewlineFakes.notifee.displayed.length === 1,
  );
  await page.evaluate(
    id => window.crewlineFakes.notifee.press(id),
    notification.id,
  );

  await expect(getTaskHeading(page)).toBeVisible();
  await expect
    .poll(() => employee.api.get(`/notifications/${notification.id}`))
    .toMatchObject({read: true});
});

test('with alerts denied, the list says so and still receives notifications', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  const page = await openApp(employee);
  await page.evaluate(() => {
    window.crewlineFakes.notifee.setPermission('denied');
    return window.crewlineFakes.notifee.requestPermission();
  });
  await openLink(page, 'notifications');
  await expect(getVisibleText(page, 'No notifications yet')).toBeVisible();

  await assignTask(organization, employee);

  await expect(getUnreadRow(page)).toBeVisible();
  await expect(getVisibleText(page, /^Alerts are off/)).toBeVisible();
});

test('the notification of an overdue task opens that task', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  const dueDate = organization.dates.getDate(-2);
  await assignTask(organization, employee, {dueDate});
  await runJobs();
  const page = await openApp(employee, {path: 'notifications'});

  await pressButton(page, 'Task overdue');

  await expect(getTaskHeading(page)).toBeVisible();
});
