import { sql } from 'kysely';
import pg from 'pg';
import { executeMaintenanceQuery } from './databases.js';

// Counters that belong to no account.
const BOOKKEEPING_TABLES = ['rate_limits', 'city_list_versions'];

async function listDataTables(db) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    db,
  );
  return rows.map((row) => row.tablename).filter((name) => !BOOKKEEPING_TABLES.includes(name));
}

/** Returns every row of the data tables as text, sorted. */
export async function readAllRows(db) {
  const queries = (await listDataTables(db)).map(
    (name) => sql`select ${sql.lit(name)} || to_jsonb(t)::text as text from ${sql.table(name)} t`,
  );
  const { rows } = await sql.join(queries, sql` union all `).execute(db);
  return rows.map((row) => row.text).sort();
}

/** Ends the connections to a test database and refuses new ones. Returns a function that undoes it. */
export async function blockConnections({ databaseUrl }) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const setAllowConnections = (isAllowed) =>
    executeMaintenanceQuery(
      `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} ALLOW_CONNECTIONS ${isAllowed}`,
    );

  await setAllowConnections(false);
  await executeMaintenanceQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [databaseName],
  );
  return () => setAllowConnections(true);
}

/** Counts the connections to the database of `db` that are waiting for a lock. */
export async function countBlockedConnections(db) {
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length;
}

/**
 * Makes each write to a data table raise the PostgreSQL error `conditionName`, with the row as its
 * message and detail. Returns a function that undoes it.
 */
export async function failAllWrites(db, conditionName) {
  await sql`
    create function fail_write() returns trigger language plpgsql as $$
    begin
      raise ${sql.raw(conditionName)} using message = concat(old, new), detail = concat(old, new);
    end $$`.execute(db);
  for (const tableName of await listDataTables(db)) {
    await sql`
      create trigger fail_write before insert or update or delete on ${sql.table(tableName)}
      for each row execute function fail_write()`.execute(db);
  }
  return () => sql`drop function fail_write cascade`.execute(db);
}
