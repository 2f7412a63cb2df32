const {defineConfig} = require('@playwright/test');

const {getLaunchOptions} = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: './e2e/support/globalSetup.js',
  outputDir: '.cache/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
