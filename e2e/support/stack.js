const {expect} = require('@playwright/test');
const fs = require('node:fs');

const {runScheduledJobs} = require('../../dev/stack/server');

/** Returns the addresses and settings that globalSetup.js passed to this worker. */
function getStack() {
  return JSON.parse(process.env.CREWLINE_STACK);
}

function findLatestMail(email, subjectPattern) {
  return fs
    .readFileSync(getStack().mailboxPath, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line))
    .findLast(mail => mail.to === email && subjectPattern.test(mail.subject));
}

/** Returns `{to, subject, text}` of the latest message to `email` whose subject matches. */
async function waitForMail(email, subjectPattern) {
  await expect
    .poll(() => findLatestMail(email, subjectPattern), {timeout: 30_000})
    .toBeDefined();
  return findLatestMail(email, subjectPattern);
}

/** Runs `crewline run-jobs`, which covers the organizations of every running test. */
function runJobs() {
  return runScheduledJobs(getStack().settings);
}

module.exports = {getStack, runJobs, waitForMail};
