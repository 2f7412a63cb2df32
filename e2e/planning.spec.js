const {randomUUID} = require('node:crypto');

const {
  expect,
  expectAccessible,
  getVisibleText,
  pressButton,
  test,
} = require('./support');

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
