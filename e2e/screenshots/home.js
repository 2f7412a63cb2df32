const clickButton = (page, name) =>
  page.getByRole('button', {name}).last().click();

async function filterByProject({page, t}) {
  await clickButton(page, t('home:filters.title'));
  await clickButton(page, t('home:filters.allProjects'));
  await page.getByRole('radio').nth(2).click();
}

module.exports = [
  {name: 'new-hire', role: 'noor', path: 'home'},
  {
    name: 'create-menu',
    path: 'home',
    steps: ({page, t}) => clickButton(page, t('home:create.title')),
  },
  {name: 'filter-sheet', role: 'manager', path: 'home', steps: filterByProject},
];
