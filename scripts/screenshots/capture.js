const path = require('node:path');

const {
  findAccessibilityViolations,
} = require('../../e2e/support/accessibility');
const {goOffline} = require('../../e2e/support/app');
const {buildSignedInItems} = require('../../e2e/support/browser');
const {findClippedTexts} = require('./clippedText');
const {isHoldingRequests} = require('./network');
const {createTranslator} = require('./translator');

const SHEET_SETTLE_MS = 400;
// A running timer, and the time in the offline banner.
const CLOCK_PATTERN = /\d+:\d\d:\d\d|(?<=status: .*)\d+:\d\d/g;

/** A sheet slides in, and one that follows a menu starts only after that has slid out. */
async function waitForSheets(page) {
  const readPositions = () =>
    page
      .getByTestId('sheet')
      .evaluateAll(sheets =>
        sheets
          .map(sheet => Math.round(sheet.getBoundingClientRect().top))
          .join(),
      );
  let previousPositions;
  let positions = await readPositions();
  while (positions !== previousPositions) {
    await page.waitForTimeout(SHEET_SETTLE_MS);
    previousPositions = positions;
    positions = await readPositions();
  }
}

async function showShot({phone, shot, setup, accounts, demo, previewUrl}) {
  const {page} = phone;
  const {steps, state} = shot;
  const account = accounts.getAccount(shot);
  const idleOptions = {ignorePending: isHoldingRequests(state)};

  await phone.restartApp({
    state,
    storedItems: account ? await buildSignedInItems(previewUrl, account) : [],
    path: typeof shot.path === 'function' ? shot.path(demo) : shot.path,
  });
  await phone.waitUntilIdle({ignorePending: state === 'loading'});
  if (state === 'offline') {
    await goOffline(page);
  }
  await steps?.({page, demo, account, t: createTranslator(setup.language)});
  if (steps || state === 'offline') {
    await phone.waitUntilIdle(idleOptions);
    await waitForSheets(page);
  }
}

/** Returns what the screen says and offers, for telling whether two shots show the same. */
async function readContent(page) {
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.replace(CLOCK_PATTERN, '');
}

async function saveColorSchemes({phone, setup, getFilePath, runsAxe}) {
  const {page} = phone;
  const findings = [];
  for (const [index, colorScheme] of setup.colorSchemes.entries()) {
    if (index > 0) {
      await page.emulateMedia({colorScheme});
      await phone.waitUntilIdle({ignorePending: true});
    }
    await page.screenshot({
      path: getFilePath(colorScheme),
      animations: 'disabled',
    });
    if (runsAxe) {
      const violations = await findAccessibilityViolations(page);
      findings.push(...violations.map(violation => `axe ${violation}`));
    }
  }
  const clippedTexts = await findClippedTexts(page);
  return [...findings, ...clippedTexts.map(text => `clipped "${text}"`)];
}

/**
 * Saves `shot` in each color scheme of `setup`, and returns `{findings, error}`. When
 * `namesByContent` already has the same content, it saves nothing and returns `{sameAs}`.
 */
async function captureShot({namesByContent, outputDirectory, ...run}) {
  const {phone, shot, setup} = run;
  const getFilePath = colorScheme =>
    path.join(
      outputDirectory,
      `${colorScheme}-${setup.name}`,
      `${shot.name}.png`,
    );

  try {
    await showShot(run);
    const content = await readContent(phone.page);
    if (namesByContent.has(content)) {
      return {sameAs: namesByContent.get(content)};
    }
    namesByContent.set(content, shot.name);
    const findings = await saveColorSchemes({...run, getFilePath});
    return {findings: [...phone.consoleProblems, ...findings]};
  } catch (error) {
    await phone.page.screenshot({path: getFilePath(setup.colorSchemes[0])});
    return {findings: phone.consoleProblems, error};
  }
}

module.exports = {captureShot};
