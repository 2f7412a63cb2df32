const {pressButton} = require('../support/app');
const {pressButtons} = require('../support/shotSteps');

async function filterByProject({page, t}) {
  await pressButton(page, t('home:filters.title'));
  await pressButton(page, t('home:filters.allProjects'));
  await page.getByRole('radio').nth(2).click();
}

module.exports = [
  {name: 'new-hire', role: 'noor', path: 'home'},
  {
    name: 'create-menu',
    path: 'home',
    steps: pressButtons('home:create.title'),
  },
  {name: 'filter-sheet', role: 'manager', path: 'home', steps: filterByProject},
];
