// Each test starts the app and presses as many buttons as its name says. Approving is in approvals.spec.js.
const {randomUUID} = require('node:crypto');

const {expect, getVisibleText, pressButton, test} = require('./support');

function createProject({owner, dates}) {
  return owner.api.post('/projects', {
    name: 'Web shop',
    startDate: dates.today,
  });
}

test('resuming the last timer takes one tap', async ({
  organization,
  openApp,
}) => {
  const {owner, dates} = organization;
  const project = await createProject(organization);
  await owner.api.post('/time-entries', {
    id: randomUUID(),
    projectId: project.id,
    start: dates.getInstant(dates.getDate(-1), '09:00'),
    end: dates.getInstant(dates.getDate(-1), '10:00'),
  });
  const page = await openApp(owner);

  await pressButton(page, /^Resume/);

  await expect(page.getByTestId('running-timer')).toContainText('Web shop');
});

test('marking a task done takes three taps', async ({
  organization,
  openApp,
}) => {
  const {owner} = organization;
  const project = await createProject(organization);
  const task = await owner.api.post('/tasks', {
    projectId: project.id,
    title: 'Checkout flow',
    assigneeId: owner.id,
  });
  const page = await openApp(owner);

  await pressButton(page, /^My open tasks/);
  await pressButton(page, /^Change status of Checkout flow/);
  await pressButton(page, /^Done$/);

  await expect
    .poll(() => owner.api.get(`/tasks/${task.id}`))
    .toMatchObject({status: 'done'});
});

for (const [action, fieldLabel] of [
  ['Request leave', 'First day'],
  ['Claim an expense', 'Amount'],
]) {
  test(`opening "${action}" takes two taps`, async ({
    organization,
    openApp,
  }) => {
    const {owner} = organization;
    await createProject(organization);
    await owner.api.post('/leave-types', {
      name: 'Annual leave',
      annualDays: 25,
    });
    const page = await openApp(owner);

    await pressButton(page, /^New$/);
    await pressButton(page, action);

    await expect(getVisibleText(page, fieldLabel, {exact: true})).toBeVisible();
  });
}
