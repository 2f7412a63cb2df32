const {
  expect,
  expectAccessible,
  getVisibleText,
  openLink,
  test,
} = require('./support');

async function assignTask({owner, dates}, employee) {
  const project = await owner.api.post('/projects', {
    name: 'Web shop',
    startDate: dates.today,
  });
  return owner.api.post('/tasks', {
    projectId: project.id,
    title: 'Checkout flow',
    assigneeId: employee.id,
  });
}

const getUnreadRow = page =>
  page.getByRole('button', {name: /^Unread.*Checkout flow/});
const getTaskHeading = page =>
  getVisibleText(page, 'Checkout flow', {exact: true});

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
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(
    page.getByRole('button', {name: /^New task.*Checkout flow/}),
  ).toBeVisible();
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
