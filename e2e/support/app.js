const {expect} = require('@playwright/test');

// An inactive tab is rendered behind the active one, so Playwright counts it as visible.
const INACTIVE_TAB_SELECTOR = '[aria-hidden="true"]:has([role="heading"])';

/** Presses the last button whose name contains `name`, which is a sheet's when one is open. */
async function pressButton(page, name) {
  const button = page.getByRole('button', {name}).last();
  // A click keeps its first match, even when a sheet that is just opening then covers it.
  await expect(() => button.click({trial: true, timeout: 2000})).toPass({
    timeout: 20_000,
  });
  await button.click();
}

async function pressButtons(page, ...names) {
  for (const name of names) {
    await pressButton(page, name);
  }
}

/** Presses a button of the only open sheet, and waits until that sheet has closed. */
async function pressSheetButton(page, name) {
  const sheet = page.getByTestId('sheet');
  await pressButton(sheet, name);
  await expect(sheet).toBeHidden();
}

function getButton(page, name) {
  return page.getByRole('button', {name});
}

function fillField(page, name, text) {
  return page.getByRole('textbox', {name}).fill(text);
}

/** Opens the sheet of a field, whose accessible name is "`label`, value". */
function openField(page, label) {
  return pressButton(page, new RegExp(`^${label}( \\(optional\\))?,`));
}

async function confirmPicker(page, picker) {
  await pressButton(page, 'Done');
  await picker.waitFor({state: 'hidden'});
}

async function fillDateTimePicker(page, label, value) {
  await openField(page, label);
  const picker = page.getByTestId('date-time-picker');
  await picker.fill(value);
  await confirmPicker(page, picker);
}

/** Sets the date field whose label is `label` to `YYYY-MM-DD`, in English. */
function chooseDate(page, label, date) {
  return fillDateTimePicker(page, label, date);
}

/** Sets the time field whose label is `label` to `HH:mm`, in English. */
function chooseTime(page, label, time) {
  return fillDateTimePicker(page, label, time);
}

/** Chooses `option` in the sheet of the field whose label is `label`. */
async function chooseOption(page, label, option) {
  await openField(page, label);
  await page.getByRole('radio', {name: option}).click();
}

/** Chooses `option` in a field that uses the platform's picker. */
async function choosePickerOption(page, label, option) {
  await openField(page, label);
  const picker = page.getByTestId('option-picker');
  await picker.selectOption({label: option});
  await confirmPicker(page, picker);
}

/** Fills in and submits the sign-in form, which must be on screen in English. */
async function signIn(page, {email, password}) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, /^Sign in$/);
}

/** `routeName` is Home, Projects, Time, Requests or More, in every language. */
function getTab(page, routeName) {
  return page.getByTestId(`tab-${routeName}`);
}

async function openTab(page, routeName) {
  await getTab(page, routeName).click();
}

/** Selects a part of the segmented control on the screen in front. */
async function openSegment(page, name) {
  await page.getByRole('tab', {name}).first().click();
}

async function openMoreItem(page, name) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

/** Locates `text` on the screen in front. Earlier screens and other tabs stay in the page. */
function getVisibleText(page, text, options) {
  return page
    .getByText(text, options)
    .and(page.locator(`:not(${INACTIVE_TAB_SELECTOR} *)`))
    .filter({visible: true});
}

async function waitForApp(page) {
  const crashScreen = page.getByTestId('crash-screen');
  await page.getByRole('heading').or(crashScreen).first().waitFor();
}

/** Opens `crewline://<path>` in the running app. */
async function openLink(page, path) {
  await waitForApp(page);
  await page.evaluate(
    url => window.crewlineFakes.linking.open(url),
    `crewline://${path}`,
  );
}

async function goOffline(page) {
  await page.context().setOffline(true);
}

async function goOnline(page) {
  await page.context().setOffline(false);
}

function isServerUrl(url) {
  return /^\/(api\/|healthz)/.test(url.pathname);
}

/** Starts the app again with the same storage and keychain, online or offline as it was. */
async function restartApp(page) {
  // A phone holds its bundle, so the preview's files must load with the network off too.
  const isBundleFile = url => !isServerUrl(url);
  await page.route(isBundleFile, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('Content-Type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.reload();
  await waitForApp(page);
}

module.exports = {
  chooseDate,
  chooseOption,
  choosePickerOption,
  chooseTime,
  fillField,
  getButton,
  getTab,
  getVisibleText,
  goOffline,
  goOnline,
  isServerUrl,
  openLink,
  openMoreItem,
  openSegment,
  openTab,
  pressButton,
  pressButtons,
  pressSheetButton,
  restartApp,
  signIn,
  waitForApp,
};
