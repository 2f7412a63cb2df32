const {waitForApp} = require('../../e2e/support/app');
const {PHONE_OPTIONS} = require('../../e2e/support/browser');
const {collectConsoleProblems} = require('../../e2e/support/consoleProblems');
const {trackRequests} = require('../../e2e/support/requests');
const {simulateNetwork} = require('./network');

const ACTION_TIMEOUT_MS = 20_000;

async function setSafeAreaInsets(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
}

/** Opens the preview as the phone of `setup`. One page serves many shots, each after `restartApp`. */
async function openPhone({browser, previewUrl, setup, scale}) {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    locale: setup.locale,
    viewport: setup.viewport,
    deviceScaleFactor: scale,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(fontScale => {
    window.crewlineFontScale = fontScale;
  }, setup.fontScale);

  const page = await context.newPage();
  const consoleProblems = [];
  collectConsoleProblems(page, consoleProblems);
  const requests = trackRequests(page);
  await setSafeAreaInsets(page, setup.insets);
  await page.goto(previewUrl);
  await waitForApp(page);

  let restoreNetwork = null;

  async function stopApp() {
    await page.evaluate(() => window.crewlinePreview.stopApp());
    await restoreNetwork?.();
  }

  async function restartApp({storedItems, path, state}) {
    await stopApp();
    await context.setOffline(false);
    await page.emulateMedia({colorScheme: setup.colorSchemes[0]});
    await page.mouse.move(0, 0);
    restoreNetwork = await simulateNetwork(page, {
      state,
      hasLongNames: setup.hasLongNames,
    });
    requests.reset();
    consoleProblems.length = 0;

    await page.evaluate(options => window.crewlinePreview.startApp(options), {
      storedItems,
      initialUrl: path ? `crewline://${path}` : null,
    });
    await waitForApp(page);
  }

  async function close() {
    await stopApp();
    await context.close();
  }

  const {waitUntilIdle} = requests;
  return {page, consoleProblems, restartApp, waitUntilIdle, close};
}

module.exports = {openPhone};
