const {randomUUID} = require('node:crypto');

const {
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  test,
} = require('./support');

async function setUpTeam(organization) {
  const manager = await organization.addMember({role: 'manager'});
  const employee = await organization.addMember({managerId: manager.id});
  const leaveType = await organization.owner.api.post('/leave-types', {
    name: 'Unpaid leave',
    annualDays: null,
  });
  const {getWeekday} = organization.dates;
  const requestLeave = () =>
    employee.api.post('/leave-requests', {
      id: randomUUID(),
      leaveTypeId: leaveType.id,
      startDate: getWeekday(2, 0),
      endDate: getWeekday(2, 4),
    });
  return {manager, employee, requestLeave};
}

test('approving takes three taps from a cold start', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, requestLeave} = await setUpTeam(organization);
  const request = await requestLeave();
  const page = await openApp(manager);

  await pressButton(page, /^To approve/);
  await pressButton(page, /^Jonas Lind/);
  await pressButton(page, /^Approve$/);

  await expect(getVisibleText(page, 'Request approved')).toBeVisible();
  expect(await employee.api.get(`/leave-requests/${request.id}`)).toMatchObject(
    {status: 'approved'},
  );
});

test('a request arrives in the inbox and leaves it when rejected', async ({
  organization,
  openApp,
}) => {
  const {manager, employee, requestLeave} = await setUpTeam(organization);
  const page = await openApp(manager);
  await openTab(page, 'Requests');
  await page.getByRole('tab', {name: 'To approve'}).click();
  await expect(getVisibleText(page, 'Nothing to approve')).toBeVisible();

  const request = await requestLeave();
  await expect(page.getByRole('tab', {name: 'To approve 1'})).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, /^Jonas Lind/);
  await pressButton(page, 'Reject');
  await fillField(page, 'Comment', 'Release week');
  await pressButton(page, 'Reject');
  await expect(getVisibleText(page, '“Release week”')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Nothing to approve')).toBeVisible();
  expect(await employee.api.get(`/leave-requests/${request.id}`)).toMatchObject(
    {status: 'rejected'},
  );
});

test('a step that HR adds applies to the next request', async ({
  organization,
  openApp,
}) => {
  const {requestLeave} = await setUpTeam(organization);
  const page = await openApp(organization.owner, {path: 'workflows'});

  await pressButton(page, /^Leave requests/);
  await pressButton(page, 'Add a step');
  await page.getByRole('radio', {name: /^HR/}).click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Direct manager, then HR')).toBeVisible();

  const {approvals} = await requestLeave();
  expect(approvals.map(step => step.role)).toEqual(['directManager', 'hr']);
});

test('HR moves a waiting step to another inbox', async ({
  organization,
  openApp,
}) => {
  const {requestLeave} = await setUpTeam(organization);
  const colleague = await organization.addMember({displayName: 'Aiko Sato'});
  await requestLeave();
  const page = await openApp(organization.owner, {path: 'approvals'});

  await pressButton(page, 'Reassign the request of Jonas Lind');
  await page.getByRole('radio', {name: /Aiko Sato/}).click();

  await expect(getVisibleText(page, 'With: Aiko Sato')).toBeVisible();
  expect(await colleague.api.list('/approvals')).toHaveLength(1);
});

test('a manager names a delegate and removes them again', async ({
  organization,
  openApp,
}) => {
  const {manager} = await setUpTeam(organization);
  const page = await openApp(manager, {path: 'settings'});

  await pressButton(page, /^Approval delegate/);
  await pressButton(page, /^Delegate/);
  await page.getByRole('radio', {name: /Jonas Lind/}).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Approval delegate.*Jonas Lind/);
  await pressButton(page, /^Clear Delegate/);
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', {name: /^Approval delegate.*Choose who/}),
  ).toBeVisible();
});
