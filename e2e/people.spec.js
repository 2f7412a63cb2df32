const {createAccount} = require('../dev/accounts');
const {
  createEmail,
  expect,
  expectAccessible,
  fillField,
  getButton,
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
  pressButtons,
  submitInviteCode,
  test,
} = require('./support');

test('acceptance 2: an invitation shows an 8-character code that makes an active employee', async ({
  organization,
  openApp,
  serverUrl,
}) => {
  const hr = await organization.addMember({role: 'hr'});
  const email = createEmail('zoe');
  const hrPage = await openApp(hr);
  await openMoreItem(hrPage, 'People');
  await pressButton(hrPage, 'Invite someone');
  await fillField(hrPage, 'Email', email);
  await pressButton(hrPage, 'Create invitation');
  const inviteCode = hrPage.getByTestId('invite-code');
  await expect(inviteCode).toHaveText(/^[A-Z0-9]{8}$/);
  await expectAccessible(hrPage);

  const inviteePage = await openApp(
    await createAccount(serverUrl, {email, displayName: 'Zoë Müller'}),
  );
  await submitInviteCode(inviteePage, await inviteCode.textContent());

  await openTab(inviteePage, 'More');
  await expect(
    getVisibleText(inviteePage, 'Employee · Okafor Studio'),
  ).toBeVisible();
  await expect(getVisibleText(hrPage, 'Active', {exact: true})).toBeVisible();
});

test('a revoked invitation leaves the directory', async ({
  organization,
  openApp,
}) => {
  await organization.owner.api.post('/invites', {
    email: createEmail('zoe'),
    displayName: 'Zoë Müller',
  });
  const page = await openApp(organization.owner, {path: 'people'});
  await pressButton(page, 'Zoë Müller');

  await pressButtons(page, 'More actions', 'Revoke invitation');
  await expect(
    getVisibleText(page, 'Revoke the invitation for Zoë Müller?'),
  ).toBeVisible();
  await pressButton(page, 'Revoke invitation');

  await expect(getButton(page, 'Maya Okafor')).toBeVisible();
  await expect(getButton(page, 'Zoë Müller')).toBeHidden();
});

test('a deactivation appears in the change history of the profile', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  const page = await openApp(organization.owner, {
    path: `people/${employee.id}`,
  });

  await pressButtons(page, 'More actions', 'Deactivate');
  await expect(getVisibleText(page, 'No open tasks, approvals')).toBeVisible();
  await pressButton(page, 'Deactivate');
  await pressButton(page, 'Change history');

  await expect(
    getVisibleText(page, 'Maya Okafor deactivated Jonas Lind.'),
  ).toBeVisible();
});

test('an owner downloads the export as a zip', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'export'});
  const downloadStarted = page.waitForEvent('download');

  await pressButton(page, 'Download and share');

  const download = await downloadStarted;
  const archive = Buffer.concat(
    await (await download.createReadStream()).toArray(),
  );
  expect(download.suggestedFilename()).toBe(
    `crewline-${organization.dates.today}.zip`,
  );
  expect(archive.includes('members.csv')).toBe(true);
});

test("HR sees a person's role, team, hire date and manager", async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  const employee = await organization.addMember({
    team: 'Design',
    hireDate: '2023-11-02',
    managerId: owner.id,
  });

  const page = await openApp(owner, {path: `people/${employee.id}`});

  const getRow = label =>
    getVisibleText(page, label, {exact: true}).locator('..');
  await expect(getRow('Role')).toContainText('Employee');
  await expect(getRow('Team')).toContainText('Design');
  await expect(getRow('Hire date')).toContainText(/2 Nov\w* 2023/);
  await expect(getRow('Direct manager')).toContainText('Maya Okafor');
});
