const {
  expect,
  expectAccessible,
  getVisibleText,
  restartApp,
  signIn,
  test,
  getTab,
} = require('./support');

async function confirmDeletion(page, {row, password, button}) {
  await page.getByRole('button', {name: row}).click();
  await page.getByRole('textbox', {name: 'Enter your password'}).fill(password);
  await page.getByRole('button', {name: button}).click();
}

test('the chosen language survives a restart', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'settings'});
  await expectAccessible(page);

  await page.getByRole('button', {name: 'Language'}).click();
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
    row: 'Delete account',
    password: employee.password,
    button: 'Delete my account',
  });
  await expect(getVisibleText(page, 'Sign in to Crewline')).toBeVisible();
  await signIn(page, employee);

  await expect(
    getVisibleText(page, "That email and password don't match"),
  ).toBeVisible();
});

test('deleting the organization leaves its owner free to start again', async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  const page = await openApp(owner, {path: 'settings'});

  await confirmDeletion(page, {
    row: 'Delete organization',
    password: owner.password,
    button: 'Delete everything',
  });

  await expect(
    page.getByRole('button', {name: 'Create organization'}),
  ).toBeVisible();
});
