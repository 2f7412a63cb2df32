const {
  test,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  goOffline,
  goOnline,
  pressButton,
  restartApp,
} = require('./support');

const COMMENTS_LABEL = 'Comments (optional)';

async function openCycle({owner, dates}) {
  const cycle = await owner.api.post('/review-cycles', {
    name: 'Spring review',
    criteria: ['Quality', 'Teamwork'],
    periodStart: dates.getDate(-90),
    periodEnd: dates.today,
  });
  return owner.api.post(`/review-cycles/${cycle.id}/open`);
}

async function confirmAction(page, buttonName, confirmName = buttonName) {
  await pressButton(page, buttonName);
  await page
    .getByTestId('sheet')
    .getByRole('button', {name: confirmName, exact: true})
    .click();
}

const chooseScore = (page, criterion, score) =>
  page
    .getByRole('radiogroup', {name: criterion})
    .getByText(String(score))
    .click();

test('acceptance 10: the employee cannot see a submitted manager review until HR shares the cycle', async ({
  organization,
  openApp,
}) => {
  const manager = await organization.addMember({role: 'manager'});
  const employee = await organization.addMember({managerId: manager.id});
  const cycle = await openCycle(organization);
  const managerPage = await openApp(manager, {path: 'performance'});
  await managerPage.getByRole('button', {name: /^Jonas Lind/}).click();
  await chooseScore(managerPage, 'Quality', 4);
  await chooseScore(managerPage, 'Teamwork', 5);
  await fillField(managerPage, COMMENTS_LABEL, 'A strong half year.');
  await expectAccessible(managerPage);
  await confirmAction(managerPage, 'Submit review', 'Submit');
  await expect(
    getVisibleText(
      managerPage,
      'Jonas Lind cannot see the manager review until HR shares the cycle.',
    ),
  ).toBeVisible();

  const employeePage = await openApp(employee, {
    path: 'performance?segment=own',
  });
  await expect(getVisibleText(employeePage, 'No results yet')).toBeVisible();
  const [review] = await manager.api.list('/reviews', {memberId: employee.id});
  await expect(employee.api.get(`/reviews/${review.id}`)).rejects.toThrow(
    /404/,
  );

  const hrPage = await openApp(organization.owner, {
    path: `review-cycles/${cycle.id}`,
  });
  await confirmAction(hrPage, 'Share results');

  await employeePage.getByRole('button', {name: /^Spring review/}).click();
  await expect(
    getVisibleText(employeePage, 'A strong half year.'),
  ).toBeVisible();
  await expect(employeePage.getByLabel('Teamwork: Manager 5')).toBeVisible();
  await expectAccessible(employeePage);
});

test('HR creates a cycle with an own criterion and opens it', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'review-cycles/new'});
  await fillField(page, 'Name', 'Spring review');
  await pressButton(page, 'Add criterion');
  await fillField(page, 'What is scored', 'Mentoring');
  await pressButton(page, 'Done');
  await expect(page.getByTestId('sheet')).toBeHidden();
  await pressButton(page, 'Save draft');

  await confirmAction(page, 'Open cycle');

  await expect(getVisibleText(page, 'Self-review missing')).toBeVisible();
  const [review] = await organization.owner.api.list('/reviews');
  expect(review.criteria).toContain('Mentoring');
});

test('a draft typed offline survives a restart and reaches the server', async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  await openCycle(organization);
  const [review] = await owner.api.list('/reviews');
  const page = await openApp(owner, {path: `reviews/${review.id}`});
  await expect(
    getVisibleText(page, 'Your draft saves as you type'),
  ).toBeVisible();
  await goOffline(page);
  await fillField(page, COMMENTS_LABEL, 'Written on the train.');
  await expect(
    getVisibleText(page, 'Kept on this phone until you are online'),
  ).toBeVisible();

  await restartApp(page);
  await goOnline(page);

  await expect
    .poll(async () => (await owner.api.get(`/reviews/${review.id}`)).comments)
    .toBe('Written on the train.');
});
