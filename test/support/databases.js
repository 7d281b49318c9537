import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { loadEnvironmentFile } from '@milepost/server/settings';
import pg from 'pg';
import { explainDatabaseError } from './explainDatabaseError.js';

/** Returns the URL of `databaseName` on the server in DATABASE_URL, or else on localhost. */
export function getDatabaseUrl(databaseName) {
  loadEnvironmentFile();
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`;
  const serverUrl = process.env.DATABASE_URL || defaultUrl;
  if (!serverUrl.startsWith('postgres') || !URL.canParse(serverUrl)) {
    throw new Error(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE, with special characters percent-encoded',
    );
  }
  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Executes `sqlText` in the `postgres` maintenance database and returns the rows. */
export async function executeMaintenanceQuery(sqlText, values) {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query(sqlText, values)).rows;
  } catch (error) {
    throw new Error(explainDatabaseError(error, connectionString), { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName) {
  await executeMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function dropDatabase(databaseName) {
  await executeMaintenanceQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates an empty database with a unique name. */
export async function createTemporaryDatabase() {
  const databaseName = `milepost_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  return { databaseName, databaseUrl: getDatabaseUrl(databaseName) };
}
