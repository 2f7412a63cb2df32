const {expect} = require('@playwright/test');

/** Presses the last button whose name contains `name`, which is a sheet's when one is open. */
async function pressButton(page, name) {
  const button = page.getByRole('button', {name}).last();
  // A click keeps its first match, even when a sheet that is just opening then covers it.
  await expect(() => button.click({trial: true, timeout: 2000})).toPass({
    timeout: 20_000,
  });
  await button.click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', {name}).fill(text);
}

/** Sets the date field whose label starts with `label`, in English. */
async function chooseDate(page, label, date) {
  await pressButton(page, new RegExp(`^${label}`));
  const picker = page.getByTestId('date-time-picker');
  await picker.fill(date);
  await pressButton(page, 'Done');
  await picker.waitFor({state: 'hidden'});
}

/** Chooses `option` in the sheet of the field whose label is `label`. */
async function chooseOption(page, label, option) {
  await pressButton(page, new RegExp(`^${label},`));
  await page.getByRole('radio', {name: option}).click();
}

/** Fills in and submits the sign-in form, which must be on screen in English. */
async function signIn(page, {email, password}) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

/** `routeName` is Home, Projects, Time, Requests or More, in every language. */
function getTab(page, routeName) {
  return page.getByTestId(`tab-${routeName}`);
}

async function openTab(page, routeName) {
  await getTab(page, routeName).click();
}

/** Locates `text` on the screen in front. Earlier screens stay in the page, hidden. */
function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({visible: true});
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

/** Starts the app again with the same storage and keychain, online or offline as it was. */
async function restartApp(page) {
  // A phone holds its bundle, so the preview's files must load with the network off too.
  const isBundleFile = url => !/^\/(api\/|healthz)/.test(url.pathname);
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
  fillField,
  getTab,
  getVisibleText,
  goOffline,
  goOnline,
  openLink,
  openTab,
  pressButton,
  restartApp,
  signIn,
  waitForApp,
};
