const {pressButton} = require('../support/app');
const {pressButtons} = require('../support/shotSteps');

async function filterByProject({page, t}) {
  await pressButton(page, t('home:filters.title'));
  await pressButton(page, t('projects:filters.allProjects'));
  await page.getByRole('radio').nth(2).click();
}

async function applyProjectFilter({page, t}) {
  await filterByProject({page, t});
  await pressButton(page, t('common:actions.done'));
}

async function filterToNothing({page, t}) {
  await page.route('**/dashboard?*', async route => {
    const json = await (await route.fetch()).json();
    await route.fulfill({
      json: {...json, openTaskCount: 0, pendingApprovalCount: 0, projects: []},
    });
  });
  await applyProjectFilter({page, t});
}

module.exports = [
  {name: 'new-hire', role: 'noor', path: 'home'},
  {
    name: 'create-menu',
    path: 'home',
    steps: pressButtons('home:create.title'),
  },
  {name: 'filter-sheet', role: 'manager', path: 'home', steps: filterByProject},
  {name: 'filtered', role: 'manager', path: 'home', steps: applyProjectFilter},
  {name: 'no-matches', role: 'manager', path: 'home', steps: filterToNothing},
];
