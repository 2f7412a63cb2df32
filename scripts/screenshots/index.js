// Usage: npm run screenshots -- [feature…] [--only text]… [--variant name]… [--out directory] [--scale factor]
const {chromium} = require('@playwright/test');
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');

const {loadDemo} = require('../../dev/demo');
const {CACHE_DIRECTORY, ROOT_DIRECTORY} = require('../../dev/stack/paths');
const {startTemporaryStack} = require('../../dev/stack/temporaryStack');
const {getLaunchOptions} = require('../../e2e/support/browser');
const {captureShot} = require('./capture');
const {parseVariants} = require('./variants');

const SHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/screenshots');

function loadShots(features, nameFilters) {
  const allFeatures = fs
    .readdirSync(SHOT_DIRECTORY)
    .map(file => path.parse(file).name);
  return (features.length > 0 ? features : allFeatures)
    .flatMap(feature =>
      require(path.join(SHOT_DIRECTORY, feature)).map(shot => ({
        ...shot,
        name: `${feature}-${shot.name}`,
      })),
    )
    .filter(
      shot => nameFilters?.some(text => shot.name.includes(text)) ?? true,
    );
}

function printResult(filePath, {findings, error}) {
  console.log(filePath);
  for (const finding of new Set(findings)) {
    console.log(`  ${finding}`);
  }
  if (error) {
    console.log(`  FAILED ${error.message}`);
    process.exitCode = 1;
  }
}

async function captureAll({stack, shots, variants, outputDirectory, scale}) {
  const demo = await loadDemo(stack.serverUrl);
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  const run = {browser, demo, scale, previewUrl: stack.previewUrl};
  try {
    for (const variant of variants) {
      for (const shot of shots) {
        const filePath = path.join(
          outputDirectory,
          `${shot.name}.${variant.name}.png`,
        );
        printResult(
          filePath,
          await captureShot({...run, shot, variant, filePath}),
        );
      }
    }
  } finally {
    await browser.close();
  }
}

async function takeScreenshots() {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      only: {type: 'string', multiple: true},
      variant: {type: 'string', multiple: true},
      out: {type: 'string', default: path.join(CACHE_DIRECTORY, 'screenshots')},
      scale: {type: 'string', default: '1'},
    },
  });
  const shots = loadShots(positionals, values.only);
  const variants = parseVariants(values.variant);

  const stack = await startTemporaryStack();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stack.stop().finally(() => process.exit(1)));
  }
  try {
    await captureAll({
      stack,
      shots,
      variants,
      outputDirectory: values.out,
      scale: Number(values.scale),
    });
  } finally {
    await stack.stop();
  }
}

takeScreenshots().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
