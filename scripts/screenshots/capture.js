const {
  findAccessibilityViolations,
} = require('../../e2e/support/accessibility');
const {goOffline, waitForApp} = require('../../e2e/support/app');
const {
  PHONE_OPTIONS,
  buildSignedInStorage,
} = require('../../e2e/support/browser');
const {collectConsoleProblems} = require('../../e2e/support/consoleProblems');
const {resolveAccount, setLanguage} = require('./accounts');
const {findClippedTexts} = require('./clippedText');
const {simulateNetwork, trackRequests} = require('./network');
const {createTranslator} = require('./translator');

const ACTION_TIMEOUT_MS = 20_000;

async function setSafeAreaInsets(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
}

async function showShot(page, {shot, variant, account, demo, previewUrl}) {
  const {path = '', steps, state} = shot;
  const waitUntilIdle = trackRequests(page, {
    ignorePending: state === 'loading',
  });
  await setSafeAreaInsets(page, variant.insets);
  await simulateNetwork(page, {state, hasLongNames: variant.hasLongNames});

  const linkPath =
    typeof path === 'function' ? await path(demo, account) : path;
  await page.goto(`${previewUrl}/${linkPath}`);
  await waitForApp(page);
  await waitUntilIdle();

  if (state === 'offline') {
    await goOffline(page);
  }
  await steps?.({page, demo, account, t: createTranslator(variant.language)});
  if (steps || state === 'offline') {
    await waitUntilIdle();
  }
}

async function inspectPage(page) {
  const violations = await findAccessibilityViolations(page);
  const clippedTexts = await findClippedTexts(page);
  return [
    ...violations.map(violation => `axe ${violation}`),
    ...clippedTexts.map(text => `clipped "${text}"`),
  ];
}

/** Saves one screen in one variant to `filePath`, also after a failed step, and returns `{findings, error}`. */
async function captureShot({
  browser,
  previewUrl,
  demo,
  shot,
  variant,
  filePath,
  scale,
}) {
  const account = await resolveAccount(demo, shot);
  if (account) {
    await setLanguage(account, variant.language);
  }
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    ...variant.contextOptions,
    ...(account && {
      storageState: await buildSignedInStorage(previewUrl, account),
    }),
    deviceScaleFactor: scale,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const findings = [];
  collectConsoleProblems(page, findings);

  try {
    await showShot(page, {shot, variant, account, demo, previewUrl});
    await page.screenshot({path: filePath});
    findings.push(...(await inspectPage(page)));
    return {findings};
  } catch (error) {
    await page.screenshot({path: filePath});
    return {findings, error};
  } finally {
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await context.close();
  }
}

module.exports = {captureShot};
