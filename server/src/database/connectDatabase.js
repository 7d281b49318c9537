import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparedStatementClient } from './preparedStatements.js';

export const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
// The system default would leave a query waiting for two hours on a database host that has gone.
const KEEP_ALIVE_DELAY_MS = 10_000;
// Releases the row locks of a server whose host has gone without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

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
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
