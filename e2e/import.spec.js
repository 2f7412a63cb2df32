const {createAccount} = require('../dev/accounts');
const {
  chooseCsvFile,
  createEmail,
  createLeaveType,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  submitInviteCode,
  test,
} = require('./support');

const MAX_PERSON_COUNT = 10_000;

async function openPreview(openApp, organization, lines) {
  const page = await openApp(organization.owner, {path: 'people/import'});
  await chooseCsvFile(page, 'Choose a file', lines);
  return page;
}

async function confirmImport(page, inviteTiming) {
  await pressButton(page, /^Import \d+ people/);
  await page.getByRole('radio', {name: inviteTiming}).click();
  await pressButton(page, /^Import$/);
  await expect(getVisibleText(page, 'Import complete')).toBeVisible();
}

async function findMember(organization, search) {
  const [member] = await organization.owner.api.list('/members', {search});
  return member;
}

test('ambiguous dates are imported in the order that HR chooses', async ({
  organization,
  openApp,
}) => {
  const page = await openPreview(openApp, organization, [
    'Email,Name,Role,Team,Manager email,Hire date',
    'zoe@example.com,Zoë Müller,manager,"Design, Brand",,03/04/2021',
    `joao@example.com,João O'Brien,employee,"Design, Brand",zoe@example.com,11/02/2023`,
    'renee@example.com,Renée Núñez,hr,People,,07/05/2019',
  ]);
  await expect(
    getVisibleText(page, 'Dates in the column “Hire date”'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', {name: 'Month first'}).click();
  await confirmImport(page, 'Send later');

  await expect(
    getVisibleText(page, '3 imported people have not been invited yet.'),
  ).toBeVisible();
  const actual = await findMember(organization, 'zoe@example.com');
  expect(actual).toMatchObject({hireDate: '2021-03-04', inviteCode: null});
});

test('the preview of the largest file renders only the rows on screen', async ({
  organization,
  openApp,
}) => {
  const lines = Array.from(
    {length: MAX_PERSON_COUNT},
    (_, index) => `person${index}@example.com`,
  );

  const page = await openPreview(openApp, organization, ['Email', ...lines]);

  await expect(getButton(page, 'Import 10,000 people')).toBeVisible();
  await expect(getVisibleText(page, 'person0@example.com')).toBeVisible();
  expect(await page.getByText('@example.com').count()).toBeLessThan(100);
});

test('an imported person joins and has their imported balance', async ({
  organization,
  openApp,
  serverUrl,
}) => {
  await createLeaveType(organization.owner, {annualDays: 20});
  const email = createEmail('joao');
  const ownerPage = await openPreview(openApp, organization, [
    'Email,Name,Hire date,Annual leave entitled,Annual leave used',
    `${email},João Pereira,2023-11-02,25,3`,
    `${createEmail('renee')},Renée Núñez,2019-07-24,28,0`,
  ]);
  await confirmImport(ownerPage, 'Send now');
  const member = await findMember(organization, email);
  const page = await openApp(await createAccount(serverUrl, member));

  await submitInviteCode(page, member.inviteCode);

  await openTab(page, 'Requests');
  await expect(getButton(page, /22 of 25 left/)).toBeVisible();
});
