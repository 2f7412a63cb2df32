const {
  addTeam,
  chooseOption,
  expect,
  expectAccessible,
  fillField,
  getButton,
  getVisibleText,
  openSegment,
  pressButton,
  pressButtons,
  requestWeekOfLeave,
  submitHrStep,
  test,
} = require('./support');

async function openInbox(openApp, approver) {
  const page = await openApp(approver, {path: 'requests'});
  await openSegment(page, 'To approve');
  return page;
}

test('a request arrives in an open inbox with no reload', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const page = await openInbox(openApp, manager);
  await expect(getVisibleText(page, 'Nothing to approve')).toBeVisible();

  await requestWeekOfLeave(organization, employee);

  await expect(page.getByRole('tab', {name: 'To approve 1'})).toBeVisible();
  await expect(getButton(page, /^Jonas Lind/)).toBeVisible();
  await expectAccessible(page);
});

test('a request that is rejected with a comment leaves the inbox', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const request = await requestWeekOfLeave(organization, employee);
  const page = await openInbox(openApp, manager);

  await pressButtons(page, /^Jonas Lind/, 'Reject');
  await fillField(page, 'Comment', 'Release week');
  await pressButton(page, 'Reject');
  await expect(getVisibleText(page, '“Release week”')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Nothing to approve')).toBeVisible();
  const actual = await employee.api.get(`/leave-requests/${request.id}`);
  expect(actual.status).toBe('rejected');
});

test('a step that HR adds applies to the next request', async ({
  organization,
  openApp,
}) => {
  const {employee} = await addTeam(organization);
  const page = await openApp(organization.owner, {path: 'workflows'});

  await submitHrStep(page, 'Leave requests');

  const {approvals} = await requestWeekOfLeave(organization, employee);
  expect(approvals.map(step => step.role)).toEqual(['directManager', 'hr']);
});

test('HR moves a waiting step to another inbox', async ({
  organization,
  openApp,
}) => {
  const {employee} = await addTeam(organization);
  const colleague = await organization.addMember({displayName: 'Aiko Sato'});
  await requestWeekOfLeave(organization, employee);
  const page = await openApp(organization.owner, {path: 'approvals'});

  await pressButton(page, 'Reassign the request of Jonas Lind');
  await page.getByRole('radio', {name: 'Aiko Sato'}).click();

  await expect(getVisibleText(page, 'Approver: Aiko Sato')).toBeVisible();
  expect(await colleague.api.list('/approvals')).toHaveLength(1);
});

test('a manager names a delegate and removes them again', async ({
  organization,
  openApp,
}) => {
  const {manager} = await addTeam(organization);
  const page = await openApp(manager, {path: 'settings'});

  await pressButton(page, /^Approval delegate/);
  await chooseOption(page, 'Delegate', 'Jonas Lind');
  await pressButton(page, 'Save');
  await pressButton(page, /^Approval delegate.*Jonas Lind/);
  await pressButtons(page, /^Clear Delegate/, 'Save');

  await expect(getButton(page, /^Approval delegate.*Choose who/)).toBeVisible();
});
