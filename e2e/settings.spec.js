const {
  expect,
  expectAccessible,
  fillField,
  getButton,
  getTab,
  getVisibleText,
  pressButton,
  restartApp,
  signIn,
  test,
} = require('./support');

async function confirmDeletion(page, {rowName, password, submitName}) {
  await pressButton(page, rowName);
  await fillField(page, 'Enter your password', password);
  await pressButton(page, submitName);
}

test('the chosen language survives a restart', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'settings'});
  await expectAccessible(page);

  await pressButton(page, 'Language');
  await getVisibleText(page, 'Deutsch').click();
  await expect(
    page.getByRole('heading', {name: 'Einstellungen'}),
  ).toBeVisible();
  await restartApp(page);

  await expect(getTab(page, 'More')).toContainText('Mehr');
});

test('a deleted account cannot sign in again', async ({
  organization,
  openApp,
}) => {
  const employee = await organization.addMember();
  const page = await openApp(employee, {path: 'settings'});

  await confirmDeletion(page, {
    rowName: 'Delete account',
    password: employee.password,
    submitName: 'Delete my account',
  });
  await expect(getVisibleText(page, 'Sign in to Crewline')).toBeVisible();
  await signIn(page, employee);

  await expect(
    getVisibleText(page, 'That email and password do not match'),
  ).toBeVisible();
});

test('deleting the organization keeps its owner signed in, without an organization', async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  const page = await openApp(owner, {path: 'settings'});

  await confirmDeletion(page, {
    rowName: 'Delete organization',
    password: owner.password,
    submitName: 'Delete everything',
  });

  await expect(getButton(page, 'Create organization')).toBeVisible();
});
