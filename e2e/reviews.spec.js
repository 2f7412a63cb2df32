const {
  addTeam,
  confirmAction,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  goOffline,
  goOnline,
  pressButton,
  pressSheetButton,
  restartApp,
  submitReview,
  test,
} = require('./support');

async function openCycle({owner, dates}) {
  const cycle = await owner.api.post('/review-cycles', {
    name: 'Spring review',
    criteria: ['Quality', 'Teamwork'],
    periodStart: dates.getDate(-90),
    periodEnd: dates.today,
  });
  return owner.api.post(`/review-cycles/${cycle.id}/open`);
}

test('acceptance 10: the employee cannot see a submitted manager review until HR shares the cycle', async ({
  organization,
  openApp,
}) => {
  const {manager, employee} = await addTeam(organization);
  const cycle = await openCycle(organization);
  const managerPage = await openApp(manager, {path: 'performance'});
  await pressButton(managerPage, /^Jonas Lind/);
  await submitReview(managerPage, {
    scores: {Quality: 4, Teamwork: 5},
    comments: 'A strong half year.',
  });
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

  await pressButton(employeePage, /^Spring review/);
  await expect(
    getVisibleText(employeePage, 'A strong half year.'),
  ).toBeVisible();
  await expect(employeePage.getByLabel('Teamwork: Manager 5')).toBeVisible();
  await expectAccessible(employeePage);
});

test('HR creates a cycle with a custom criterion and opens it', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.owner, {path: 'review-cycles/new'});
  await fillField(page, 'Name', 'Spring review');
  await pressButton(page, 'Add criterion');
  await fillField(page, 'What is scored', 'Mentoring');
  await pressSheetButton(page, 'Done');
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
  await expectAccessible(page);
  await goOffline(page);
  await fillField(page, 'Comments', 'Written on the train.');
  await expect(
    getVisibleText(page, 'Kept on this phone until you are online'),
  ).toBeVisible();

  await restartApp(page);
  await goOnline(page);

  await expect
    .poll(async () => (await owner.api.get(`/reviews/${review.id}`)).comments)
    .toBe('Written on the train.');
});
