const {createAccount} = require('../dev/accounts');
const {
  createEmail,
  expect,
  expectAccessible,
  fillField,
  getTab,
  getVisibleText,
  openMoreItem,
  openTab,
  pressButton,
  restartApp,
  signIn,
  signUp,
  test,
  waitForMail,
} = require('./support');

test('a member signs in and stays signed in after a restart', async ({
  organization,
  openApp,
}) => {
  const page = await openApp();
  await expectAccessible(page);

  await signIn(page, organization.owner);
  await expect(getTab(page, 'More')).toBeVisible();
  await restartApp(page);

  await openTab(page, 'More');
  await expect(getVisibleText(page, 'Owner · Okafor Studio')).toBeVisible();
});

test("a new organization takes the phone's time zone and currency", async ({
  openApp,
}) => {
  const page = await openApp(null, {
    locale: 'en-US',
    timezoneId: 'America/Chicago',
  });
  await signUp(page, {displayName: 'Ana Silva', email: createEmail('ana')});

  await pressButton(page, 'Create organization');
  await fillField(page, 'Organization name', 'Silva & Co');
  await expectAccessible(page);
  await pressButton(page, 'Create organization');

  await openMoreItem(page, 'Settings');
  await expect(
    getVisibleText(page, 'Silva & Co · Chicago · USD'),
  ).toBeVisible();
});

test('an invite link that arrives before sign-in fills in the code', async ({
  organization,
  openApp,
  serverUrl,
}) => {
  const profile = {email: createEmail('ana'), displayName: 'Ana Silva'};
  const {inviteCode} = await organization.owner.api.post('/invites', profile);
  const account = await createAccount(serverUrl, profile);
  const page = await openApp(null, {path: `join/${inviteCode}`});

  await signIn(page, account);
  await pressButton(page, /^Join$/);

  await openTab(page, 'More');
  await expect(getVisibleText(page, 'Employee · Okafor Studio')).toBeVisible();
});

test('a revoked session returns to sign-in with an explanation', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner);

  await organization.owner.api.post('/auth/sign-out');
  await restartApp(page);

  await expect(getVisibleText(page, 'You were signed out')).toBeVisible();
});

test('a forgotten password is replaced with the emailed code', async ({
  organization,
  openApp,
}) => {
  const {email} = organization.owner;
  const page = await openApp();

  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  const mail = await waitForMail(email, /reset code/);
  const [resetCode] = mail.text.match(/\b[A-Z0-9]{8}\b/);
  await fillField(page, 'Code from the email', resetCode);
  await fillField(page, 'New password', 'another password');
  await pressButton(page, 'Save and sign in');
  await expect(getTab(page, 'More')).toBeVisible();

  const secondPage = await openApp();
  await signIn(secondPage, {email, password: 'another password'});
  await expect(getTab(secondPage, 'More')).toBeVisible();
});

test('a wrong invite code is refused in the form', async ({
  openApp,
  serverUrl,
}) => {
  const profile = {email: createEmail('ana'), displayName: 'Ana Silva'};
  const page = await openApp(await createAccount(serverUrl, profile));

  await pressButton(page, 'Join by invite code');
  await fillField(page, 'Invite code', 'ABCD2345');
  await pressButton(page, /^Join$/);

  await expect(
    getVisibleText(page, 'This code is wrong, used or expired'),
  ).toBeVisible();
});
