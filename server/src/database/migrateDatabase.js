import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. Concurrent callers wait on an advisory lock, so each runs once. */
export async function migrateDatabase(databaseUrl) {
  await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
