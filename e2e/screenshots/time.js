const {goOffline, goOnline, pressButton} = require('../support/app');
const {
  pressButtons,
  selectSegment,
  setDateTime,
} = require('../support/shotSteps');

const getWeekPath = weekOffset => demo =>
  `time?date=${demo.dates.getWeekday(weekOffset, 0)}`;

async function queueEntry({page, t}) {
  await goOffline(page);
  await pressButton(page, t('time:logTime'));
  await pressButton(page, t('common:actions.save'));
}

// The week is approved, so the server refuses the entry and stores nothing.
async function queueRefusedEntry({page, t}) {
  await queueEntry({page, t});
  await goOnline(page);
  const label = page.getByText(t('common:enums.queueStatus.refused'));
  await page.mouse.wheel(0, 2000);
  await label.scrollIntoViewIfNeeded();
  return label;
}

async function markFirstEntryForReview({page, t}) {
  await page.route('**/time-entries?*', async route => {
    const json = await (await route.fetch()).json();
    json.items.slice(0, 1).forEach(entry => {
      entry.needsReview = true;
    });
    await route.fulfill({json});
  });
  await pressButton(page, t('time:week.previous'));
  await page
    .getByText(t('time:entry.needsReview'), {exact: true})
    .scrollIntoViewIfNeeded();
}

module.exports = [
  {name: 'week-rejected', role: 'employee', path: getWeekPath(-1)},
  {name: 'week-approved', role: 'employee', path: getWeekPath(-2)},
  {name: 'week-leave', role: 'employee', path: getWeekPath(-5)},
  {
    name: 'week-queued',
    role: 'employee',
    path: 'time',
    async steps({page, t}) {
      await queueEntry({page, t});
      await pressButton(page, t('time:timer.stop'));
    },
  },
  {
    name: 'week-refused',
    role: 'employee',
    path: getWeekPath(-2),
    steps: queueRefusedEntry,
  },
  {
    name: 'refused-menu',
    role: 'employee',
    path: getWeekPath(-2),
    steps: async context => (await queueRefusedEntry(context)).click(),
  },
  {
    name: 'week-needs-review',
    role: 'employee',
    path: 'time',
    steps: markFirstEntryForReview,
  },
  {
    name: 'start-timer',
    role: 'manager',
    path: 'time',
    steps: pressButtons('time:timer.chooseWork'),
  },
  {
    name: 'entry-menu',
    role: 'employee',
    path: getWeekPath(-1),
    steps: ({page}) => page.getByTestId('time-entry').first().click(),
  },
  {
    name: 'submit',
    role: 'employee',
    path: getWeekPath(-1),
    steps: pressButtons('time:submit.action'),
  },
  {
    name: 'form-edit',
    role: 'employee',
    path: getWeekPath(-1),
    async steps({page, t}) {
      await page.getByTestId('time-entry').first().click();
      await pressButton(page.getByTestId('sheet'), t('common:actions.edit'));
      await page
        .getByRole('heading', {name: t('time:form.editTitle')})
        .waitFor();
    },
  },
  {
    name: 'form-invalid',
    role: 'employee',
    path: 'time-entries/new',
    async steps({page, t}) {
      await setDateTime({page, t}, 'time:form.end', '02:00');
      await pressButton(page, t('common:actions.save'));
    },
  },
  {
    name: 'timesheet-reopen',
    role: 'hr',
    path: demo => `timesheets/${demo.timesheets.mateo.id}`,
    steps: pressButtons('time:reopen.action'),
  },
  {
    name: 'form-saving',
    role: 'employee',
    path: 'time',
    state: 'saving',
    steps: pressButtons('time:logTime', 'common:actions.save'),
  },
  {
    name: 'start-timer-invalid',
    role: 'manager',
    path: 'time',
    steps: pressButtons('time:timer.chooseWork', 'time:timer.start'),
  },
  {
    name: 'entry-delete',
    role: 'employee',
    path: getWeekPath(-1),
    async steps({page, t}) {
      await page.getByTestId('time-entry').first().click();
      await pressButton(page, t('common:actions.delete'));
      await page.getByText(t('time:delete.title')).waitFor();
    },
  },
  {
    name: 'project-overlaps',
    role: 'manager',
    path: demo => `projects/${demo.projects.webShop.id}`,
    async steps({page, t}) {
      await selectSegment('projects:tabs.time')({page, t});
      await page
        .getByText(t('time:entry.overlaps'))
        .first()
        .evaluate(badge => badge.scrollIntoView({block: 'center'}));
    },
  },
  {
    name: 'timesheets-no-matches',
    role: 'manager',
    path: 'timesheets',
    async steps({page, t}) {
      await pressButton(page, t('time:timesheets.allStatuses'));
      await page
        .getByRole('radio', {name: t('common:enums.timesheetStatus.draft')})
        .click();
    },
  },
];
