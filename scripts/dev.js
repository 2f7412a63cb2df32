// Starts the server, Metro and the browser preview for development.
const {spawn} = require('node:child_process');
const {randomBytes} = require('node:crypto');
const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');

const {PASSWORD} = require('../dev/accounts');
const {loadDemo} = require('../dev/demo');
const {LOGIN_KEYS, ORGANIZATION, getEmail} = require('../dev/demo/people');
const {
  createDatabaseIfMissing,
  getDatabaseUrl,
  seedIfEmpty,
} = require('../dev/stack/database');
const {startMailServer} = require('../dev/stack/mailServer');
const {CACHE_DIRECTORY, ROOT_DIRECTORY} = require('../dev/stack/paths');
const {LOOPBACK_HOST, probePort} = require('../dev/stack/ports');
const {startPreview, watchPreview} = require('../dev/stack/preview');
const {buildServer, startServer} = require('../dev/stack/server');

const HOST = process.env.DEV_HOST ?? LOOPBACK_HOST;
const PORTS = {
  SERVER_PORT: Number(process.env.SERVER_PORT ?? 8080),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 5173),
};
const SERVER_URL = `http://${HOST}:${PORTS.SERVER_PORT}`;
const STATE_DIRECTORY = path.join(CACHE_DIRECTORY, 'dev');
const SERVER_LOG_PATH = path.join(STATE_DIRECTORY, 'server.log');

async function checkPorts() {
  for (const [variable, port] of Object.entries(PORTS)) {
    await probePort(port, HOST).catch(error => {
      throw new Error(
        `Cannot listen on ${HOST}:${port} (${error.code}). Free the port, or set ${variable}.`,
      );
    });
  }
}

/** The secret is kept between runs, so that a restart signs nobody out. */
function loadJwtSecret() {
  const secretPath = path.join(STATE_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(secretPath)) {
    fs.writeFileSync(secretPath, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return fs.readFileSync(secretPath, 'utf8');
}

/** Appends each message to a log, so that a password reset works without a mail provider. */
function saveMessage({to, subject, text}) {
  fs.appendFileSync(
    path.join(STATE_DIRECTORY, 'mail.log'),
    `To: ${to}\nSubject: ${subject}\n\n${text}\n\n`,
  );
}

async function startDevelopmentServer(databaseUrl) {
  const mailServer = await startMailServer(saveMessage);
  return startServer({
    url: SERVER_URL,
    output: fs.openSync(SERVER_LOG_PATH, 'w'),
    settings: {
      JWT_SECRET: loadJwtSecret(),
      STORAGE_DIR: path.join(STATE_DIRECTORY, 'storage'),
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'crewline@example.com',
      ...process.env,
      DATABASE_URL: databaseUrl,
      HTTP_ADDR: `${HOST}:${PORTS.SERVER_PORT}`,
    },
  });
}

function printSummary() {
  const logins = Object.entries(LOGIN_KEYS).map(
    ([role, key]) => `  ${role.padEnd(9)} ${getEmail(key)}`,
  );
  console.log(`
Crewline is running. Ctrl-C stops it.
  Preview   http://${HOST}:${PORTS.PREVIEW_PORT}
  Server    ${SERVER_URL}
  Metro     http://${HOST}:${PORTS.METRO_PORT}
  Logs      .cache/dev/server.log, and sent mail in .cache/dev/mail.log

Demo logins of ${ORGANIZATION.name}, with the password ${PASSWORD}
${logins.join('\n')}
`);
}

async function runDevelopment() {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await checkPorts();
  fs.mkdirSync(STATE_DIRECTORY, {recursive: true});

  console.log('Building the server and the preview…');
  const outputDirectory = path.join(STATE_DIRECTORY, 'preview');
  await Promise.all([buildServer(), watchPreview(outputDirectory)]);

  const server = await startDevelopmentServer(databaseUrl);
  await seedIfEmpty(databaseUrl, () => {
    console.log('Loading the demo company…');
    return loadDemo(SERVER_URL);
  });
  await startPreview({
    outputDirectory,
    serverUrl: SERVER_URL,
    host: HOST,
    port: PORTS.PREVIEW_PORT,
  });
  const metro = startMetro();
  printSummary();

  const stoppedName = await Promise.race([
    server.exited.then(() => 'The server'),
    once(metro, 'exit').then(() => 'Metro'),
  ]);
  throw new Error(`${stoppedName} stopped.`);
}

function startMetro() {
  const metro = spawn(
    process.execPath,
    [
      path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
      'start',
      `--host=${HOST}`,
      `--port=${PORTS.METRO_PORT}`,
      '--no-interactive',
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.once('exit', () => metro.kill());
  return metro;
}

// The `exit` listeners end the child processes.
process.on('SIGINT', () => process.exit(0));
process.on('SIGTERM', () => process.exit(0));

runDevelopment().catch(error => {
  console.error(error.message);
  process.exit(1);
});
