import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparedStatementClient } from './preparedStatements.js';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

const types = new pg.TypeOverrides();
// pg's default parser would shift a date by the time zone of this process.
types.setTypeParser(pg.types.builtins.DATE, String);
// Counts and sums of cents stay far below Number.MAX_SAFE_INTEGER.
types.setTypeParser(pg.types.builtins.INT8, Number);

// An unhandled 'error' event would end the process. The pool discards the broken connection, and
// any query in progress rejects by itself.
function ignoreConnectionError() {}

/** Returns a Kysely instance for `databaseUrl`. `destroy()` closes its connections. */
export function connectDatabase(databaseUrl) {
  const pool = new pg.Pool({
    Client: PreparedStatementClient,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
