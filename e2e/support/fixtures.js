const {expect, test: baseTest} = require('@playwright/test');

const {waitForApp} = require('./app');
const {PHONE_OPTIONS, buildSignedInStorage} = require('./browser');
const {collectConsoleProblems} = require('./consoleProblems');
const {createOrganization} = require('./organization');
const {getStack} = require('./stack');

const test = baseTest.extend({
  serverUrl: ({}, use) => use(getStack().serverUrl),

  organization: async ({serverUrl}, use) =>
    use(await createOrganization(serverUrl)),

  /**
   * `openApp(member, {path, ...contextOptions})` returns a page with storage of its own, signed
   * in as `member` if there is one. `path` is the deep link that starts the app. A console
   * warning on any such page fails the test.
   */
  openApp: async ({browser}, use) => {
    const {previewUrl} = getStack();
    const contexts = [];
    const consoleProblems = [];

    await use(async (member, {path = '', ...contextOptions} = {}) => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        ...(member && {
          storageState: await buildSignedInStorage(previewUrl, member),
        }),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleProblems(page, consoleProblems);
      await page.goto(`${previewUrl}/${path}`);
      await waitForApp(page);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems, 'console warnings and errors').toEqual([]);
  },
});

module.exports = {expect, test};
