const fs = require('node:fs');
const path = require('node:path');

const {createDates} = require('../dates');
const {ORGANIZATION} = require('./people');

// A feature may use the records of the features before it.
const FEATURE_ORDER = [
  'people',
  'calendar',
  'workflows',
  'projects',
  'tasks',
  'leave',
  'time',
  'expenses',
  'approvals',
  'planning',
  'onboarding',
  'reviews',
  'reports',
  'notifications',
  'home',
];

/**
 * Creates the demo company through the API. Each `<feature>.js` exports `load(demo)` and adds
 * the records that later features or screenshots need to `demo`, which is returned.
 */
async function loadDemo(serverUrl) {
  const demo = {serverUrl, dates: createDates(ORGANIZATION.timeZone)};
  const files = FEATURE_ORDER.map(name => path.join(__dirname, `${name}.js`));
  for (const file of files.filter(fs.existsSync)) {
    await require(file).load(demo);
  }
  return demo;
}

module.exports = {loadDemo};
