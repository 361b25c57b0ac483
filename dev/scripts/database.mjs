import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

async function runQuery(databaseUrl, sql) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Runs `createSql(quotedName)` for the database of `databaseUrl`, connected to the `postgres` database. */
function runMaintenanceQuery(databaseUrl, createSql) {
  const url = new URL(databaseUrl);
  const quotedName = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  return runQuery(url.href, createSql(quotedName));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    await runMaintenanceQuery(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  }
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceQuery(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
