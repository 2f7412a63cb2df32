const {
  chooseOption,
  expect,
  expectAccessible,
  getVisibleText,
  openSegment,
  pressButton,
  submitChecklistRule,
  submitTemplate,
  test,
} = require('./support');

function getHandbookStep(page) {
  return page.getByRole('checkbox', {name: 'Read the handbook'});
}

test('HR sees the progress of a checklist that they built and assigned', async ({
  organization,
  openApp,
}) => {
  const newHire = await organization.addMember({
    hireDate: organization.dates.getDate(-2),
  });
  const hrPage = await openApp(organization.owner, {
    path: 'onboarding?segment=templates',
  });
  await submitTemplate(hrPage, {
    name: 'First week',
    stepTitles: ['Read the handbook', 'Meet the team'],
  });
  await pressButton(hrPage, 'Assign First week');
  await chooseOption(hrPage, 'New hire', 'Jonas Lind');
  await pressButton(hrPage, /^Assign$/);
  await openSegment(hrPage, 'People');
  await expect(getVisibleText(hrPage, '2 overdue')).toBeVisible();

  const newHirePage = await openApp(newHire);
  await getHandbookStep(newHirePage).click();

  await expect(getVisibleText(newHirePage, '1 of 2 done')).toBeVisible();
  await expect(getVisibleText(hrPage, '1 overdue')).toBeVisible();
  await expectAccessible(newHirePage);
  await expectAccessible(hrPage);
});

test('a rule made in the app gives the next new hire their checklist', async ({
  organization,
  openApp,
}) => {
  await organization.owner.api.post('/onboarding-templates', {
    name: 'First week',
    steps: [
      {title: 'Read the handbook', ownerRole: 'employee', dueOffsetDays: 1},
    ],
  });
  const hrPage = await openApp(organization.owner, {path: 'workflows'});
  await submitChecklistRule(hrPage, 'First week');
  await expect(
    getVisibleText(
      hrPage,
      'When a new hire joins, assign the checklist “First week”',
    ),
  ).toBeVisible();
  await expectAccessible(hrPage);

  const newHirePage = await openApp(await organization.addMember());

  await expect(getHandbookStep(newHirePage)).toBeVisible();
});
