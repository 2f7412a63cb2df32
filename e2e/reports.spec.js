const {randomUUID} = require('node:crypto');

const {expect, expectAccessible, getVisibleText, test} = require('./support');

async function logTime({owner, dates}, projectName, start, end) {
  const project = await owner.api.post('/projects', {
    name: projectName,
    startDate: dates.today,
  });
  await owner.api.post('/time-entries', {
    id: randomUUID(),
    projectId: project.id,
    start: dates.getInstant(dates.today, start),
    end: dates.getInstant(dates.today, end),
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

  await page.getByRole('button', {name: 'Share as CSV'}).click();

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
