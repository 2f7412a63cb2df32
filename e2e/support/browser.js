const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_OPTIONS = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
};

function findChromium() {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

/** Returns the stored items of a phone on which `account` has signed in and cached nothing yet. */
async function buildSignedInItems(previewUrl, account) {
  const session = {serverAddress: previewUrl, me: await account.api.get('/me')};
  // The format of redux-persist. The app keeps only the session of an outdated version.
  const storedCache = {
    session: JSON.stringify(session),
    _persist: JSON.stringify({version: 0}),
  };
  return [
    {name: 'fake-keychain:com.crewline.app.session', value: account.token},
    {name: 'device.hasToken', value: 'true'},
    {name: 'crewline:cache', value: JSON.stringify(storedCache)},
  ];
}

/** Returns the same items as Playwright's `storageState`. */
async function buildSignedInStorage(previewUrl, account) {
  const localStorage = await buildSignedInItems(previewUrl, account);
  return {cookies: [], origins: [{origin: previewUrl, localStorage}]};
}

module.exports = {
  PHONE_OPTIONS,
  buildSignedInItems,
  buildSignedInStorage,
  getLaunchOptions,
};
