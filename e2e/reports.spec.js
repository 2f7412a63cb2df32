const {
  createProject,
  createTimeEntry,
  expect,
  expectAccessible,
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
