// Steps of a screenshot. They take translation keys, so they work in every language.
const {pressButton} = require('./app');

/** Returns a step that presses the button of each of `keys` in turn. */
function pressButtons(...keys) {
  return async ({page, t}) => {
    for (const key of keys) {
      await pressButton(page, t(key));
    }
  };
}

/** Returns a step that selects the segment of `key`. */
function selectSegment(key) {
  return ({page, t}) =>
    page
      .getByRole('tab', {name: t(key)})
      .first()
      .click();
}

/** Opens the header's search and enters a text that no record contains. */
async function searchForNothing({page, t}) {
  await pressButton(page, new RegExp(`^${t('common:actions.search')}$`));
  await page.getByRole('searchbox').fill('xyz');
  await page.getByText(t('common:states.noMatches')).waitFor();
}

/** Sets the date or time field whose label has `key`. */
async function setDateTime({page, t}, key, value) {
  await pressButton(page, new RegExp(`^${t(key)},`));
  await page.getByTestId('date-time-picker').fill(value);
  await pressButton(page, t('common:actions.done'));
  await page.getByTestId('sheet').waitFor({state: 'hidden'});
}

module.exports = {pressButtons, searchForNothing, selectSegment, setDateTime};
