// Usage: npm run screenshots -- [name prefix…] [--variant name]… [--out directory] [--scale factor] [--workers count]
const {chromium} = require('@playwright/test');
const os = require('node:os');
const path = require('node:path');
const {parseArgs} = require('node:util');

const {loadDemo} = require('../../dev/demo');
const {CACHE_DIRECTORY} = require('../../dev/stack/paths');
const {startTemporaryStack} = require('../../dev/stack/temporaryStack');
const {getLaunchOptions} = require('../../e2e/support/browser');
const {createAccounts} = require('./accounts');
const {captureSetup} = require('./captureSetup');
const {loadShotGroups} = require('./shots');
const {parseSetups} = require('./variants');

function parseOptions() {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      variant: {type: 'string', multiple: true},
      out: {type: 'string', default: path.join(CACHE_DIRECTORY, 'screenshots')},
      scale: {type: 'string', default: '1'},
      workers: {type: 'string', default: String(os.availableParallelism())},
    },
  });
  return {
    groups: loadShotGroups(positionals),
    setups: parseSetups(values.variant),
    outputDirectory: values.out,
    scale: Number(values.scale),
    workerCount: Number(values.workers),
  };
}

async function captureAll(
  {serverUrl, previewUrl},
  {groups, setups, ...options},
) {
  const demo = await loadDemo(serverUrl);
  const accounts = await createAccounts(demo);
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  const run = {...options, accounts, browser, demo, previewUrl};

  try {
    // Labels, colors and which shots repeat do not depend on the setup, so the first decides them.
    const [firstSetup, ...otherSetups] = setups;
    const distinctGroups = await captureSetup({
      ...run,
      groups,
      setup: firstSetup,
      runsAxe: true,
    });
    for (const setup of otherSetups) {
      await captureSetup({...run, groups: distinctGroups, setup});
    }
  } finally {
    await browser.close();
  }
}

async function takeScreenshots() {
  const options = parseOptions();
  const stack = await startTemporaryStack();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stack.stop().finally(() => process.exit(1)));
  }
  try {
    await captureAll(stack, options);
  } finally {
    await stack.stop();
  }
  console.log(`The screenshots are in ${options.outputDirectory}.`);
}

takeScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
