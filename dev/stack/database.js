const {randomBytes} = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const {Client, escapeIdentifier} = require('pg');

const CONNECT_TIMEOUT_MS = 5000;
const SEED_MARKER_TABLE = 'seed_in_progress';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL, or the address of `crewline_dev` on the local PostgreSQL. */
function getDatabaseUrl() {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const user = encodeURIComponent(process.env.PGUSER ?? os.userInfo().username);
  // A default installation accepts the system user without a password only on its socket.
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    fs.existsSync(`${directory}/.s.PGSQL.5432`),
  );
  const query = socketDirectory ? `host=${socketDirectory}` : 'sslmode=disable';
  return `postgres://${user}@localhost:5432/crewline_dev?${query}`;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runQuery(databaseUrl, sql) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
      {cause},
    );
  }
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(databaseUrl, sql) {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function createDatabase(databaseUrl, templateName = 'template1') {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const template = escapeIdentifier(templateName);
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${name} TEMPLATE ${template}`,
  );
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

async function hasRows(databaseUrl, sql) {
  const {rowCount} = await runQuery(databaseUrl, sql);
  return rowCount > 0;
}

/**
 * Calls `seed` if the database has no account. A marker table exists while `seed` runs, so that
 * the next call deletes the records of an interrupted run and starts again.
 */
async function seedIfEmpty(databaseUrl, seed) {
  const wasInterrupted = await hasRows(
    databaseUrl,
    `SELECT FROM pg_tables WHERE tablename = '${SEED_MARKER_TABLE}'`,
  );
  if (wasInterrupted) {
    await runQuery(
      databaseUrl,
      'TRUNCATE users, organizations, rate_limits CASCADE',
    );
  } else if (await hasRows(databaseUrl, 'SELECT FROM users LIMIT 1')) {
    return;
  } else {
    await runQuery(databaseUrl, `CREATE TABLE ${SEED_MARKER_TABLE} ()`);
  }
  await seed();
  await runQuery(databaseUrl, `DROP TABLE ${SEED_MARKER_TABLE}`);
}

/** Creates a database with a random name beside the development database: a copy of `templateName`, or an empty one. */
async function createTemporaryDatabase(templateName) {
  const name = `crewline_e2e_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url, templateName);
  return {
    url,
    drop: () => runMaintenanceQuery(url, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

module.exports = {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  getDatabaseUrl,
  seedIfEmpty,
};
