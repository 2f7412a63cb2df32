const {
  createProject,
  createTimeEntry,
  expect,
  expectAccessible,
  getReportTotal,
  getVisibleText,
  pressButton,
  test,
} = require('./support');

async function logTime({owner, dates}, projectName, startTime, endTime) {
  const project = await createProject(owner, {name: projectName});
  await createTimeEntry(owner, project, {
    start: dates.getInstant(dates.today, startTime),
    end: dates.getInstant(dates.today, endTime),
  });
}

test('acceptance 11: exporting the hours report shares a CSV with person, project and hours', async ({
  organization,
  openApp,
}) => {
  await logTime(organization, 'Web shop', '09:00', '10:30');
  await logTime(organization, 'Brand refresh', '11:00', '11:20');
  const page = await openApp(organization.owner, {path: 'reports'});
  await expect(getVisibleText(page, 'Web shop')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Share as CSV');

  const getSharedLines = () =>
    page.evaluate(() =>
      window.crewlineFakes.share.shared[0]?.text.trim().split('\n'),
    );
  await expect
    .poll(getSharedLines)
    .toEqual([
      'Person,Project,Hours,Minutes',
      'Maya Okafor,Brand refresh,0.33,20',
      'Maya Okafor,Web shop,1.50,90',
    ]);
});

test('a report can be narrowed to one project', async ({
  organization,
  openApp,
}) => {
  await logTime(organization, 'Web shop', '09:00', '10:30');
  await logTime(organization, 'Brand refresh', '11:00', '12:00');
  const page = await openApp(organization.owner, {path: 'reports'});
  await expect(getReportTotal(page, 'Hours logged')).toHaveText('2.5');

  await pressButton(page, 'All projects');
  await page.getByRole('radio', {name: 'Web shop'}).click();

  await expect(getReportTotal(page, 'Hours logged')).toHaveText('1.5');
});

test('a report leaves out hours outside its date range', async ({
  organization,
  openApp,
}) => {
  await logTime(organization, 'Web shop', '09:00', '10:30');
  const page = await openApp(organization.owner, {path: 'reports'});

  await pressButton(page, 'Last 30 days');
  await page.getByRole('radio', {name: 'Last month'}).click();

  await expect(getVisibleText(page, 'No hours in this period')).toBeVisible();
});
