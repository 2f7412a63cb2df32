const {randomBytes} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const {createTemporaryDatabase} = require('./database');
const {startMailServer} = require('./mailServer');
const {CACHE_DIRECTORY} = require('./paths');
const {LOOPBACK_HOST, probePort} = require('./ports');
const {buildPreview, startPreview} = require('./preview');
const {buildServer, startServer} = require('./server');

const SERVER_LOG_PATH = path.join(CACHE_DIRECTORY, 'server.log');

/**
 * Builds and starts the server, a mail server and the preview on free ports and a database of
 * their own, so that several checkouts can run at once. `stop` removes everything but the log.
 * `options` may hold `isRelease` for the preview, and `templateName`, a database to start from.
 */
async function startTemporaryStack(options = {}) {
  const cleanups = [];
  async function stop() {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  }

  try {
    return {...(await startProcesses(cleanups, options)), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}

async function startProcesses(cleanups, {isRelease, templateName}) {
  fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});
  const runDirectory = fs.mkdtempSync(path.join(CACHE_DIRECTORY, 'run-'));
  cleanups.push(() => fs.rmSync(runDirectory, {recursive: true}));

  const outputDirectory = path.join(runDirectory, 'preview');
  await Promise.all([
    buildServer(),
    buildPreview(outputDirectory, {isRelease}),
  ]);

  const database = await createTemporaryDatabase(templateName);
  cleanups.push(database.drop);

  const mailboxPath = path.join(runDirectory, 'mailbox.jsonl');
  fs.writeFileSync(mailboxPath, '');
  const mailServer = await startMailServer(message =>
    fs.appendFileSync(mailboxPath, `${JSON.stringify(message)}\n`),
  );
  cleanups.push(mailServer.stop);

  const serverAddress = `${LOOPBACK_HOST}:${await probePort()}`;
  const serverUrl = `http://${serverAddress}`;
  const settings = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '6',
    JWT_SECRET: randomBytes(32).toString('hex'),
    HTTP_ADDR: serverAddress,
    STORAGE_DIR: path.join(runDirectory, 'storage'),
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'crewline@example.com',
    // Every test signs up from the loopback address.
    AUTH_RATE_LIMIT: '100000',
  };
  const output = fs.openSync(SERVER_LOG_PATH, 'w');
  const server = await startServer({url: serverUrl, settings, output});
  cleanups.push(server.stop);

  const port = await probePort();
  const preview = await startPreview({
    outputDirectory,
    serverUrl,
    host: LOOPBACK_HOST,
    port,
  });
  cleanups.push(() => preview.close());

  const previewUrl = `http://${LOOPBACK_HOST}:${port}`;
  return {mailboxPath, previewUrl, serverUrl, settings};
}

module.exports = {startTemporaryStack};
