const {execFile, spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');
const {promisify} = require('node:util');

const {CACHE_DIRECTORY, ROOT_DIRECTORY} = require('./paths');

const SERVER_BINARY = path.join(CACHE_DIRECTORY, 'bin', 'crewline');
const READY_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

async function buildServer() {
  // Without VCS stamping, a commit that leaves the Go code alone needs no new link.
  await promisify(execFile)(
    'go',
    ['build', '-buildvcs=false', '-o', SERVER_BINARY, './cmd/crewline'],
    {cwd: path.join(ROOT_DIRECTORY, 'server')},
  );
}

function hasExited(child) {
  return child.exitCode !== null || child.signalCode !== null;
}

async function waitUntilReady(child, url) {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (!hasExited(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/readyz`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`The server did not become ready at ${url}; see its log.`);
}

/** Runs `crewline serve` with the environment variables in `settings` until it answers at `url`. */
async function startServer({url, settings, output}) {
  const child = spawn(SERVER_BINARY, ['serve'], {
    env: {...process.env, ...settings},
    stdio: ['ignore', output, output],
  });
  process.once('exit', () => child.kill());
  const exited = once(child, 'exit');
  await waitUntilReady(child, url);
  return {
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

async function runScheduledJobs(settings) {
  await promisify(execFile)(SERVER_BINARY, ['run-jobs'], {
    env: {...process.env, ...settings},
  });
}

module.exports = {buildServer, runScheduledJobs, startServer};
