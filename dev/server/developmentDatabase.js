import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { migrateDatabase } from '@milepost/server/database/migrateDatabase';
import {
  createDatabase,
  dropDatabase,
  executeMaintenanceQuery,
  getDatabaseUrl,
} from '@milepost/test/support/databases';
import { startServerOnStorage } from '@milepost/test/support/testServer';
import { seedDemoData } from '../demo/seedDemoData.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data');
const MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');
// Written last, so that interrupted seeding starts again.
const SEEDED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');
// The photos belong to this checkout, so each checkout needs its own database.
const DATABASE_NAME = `milepost_dev_${hash('sha256', DATA_DIRECTORY).slice(0, 8)}`;

async function createSeededDatabase(storage) {
  await dropDatabase(DATABASE_NAME);
  await createDatabase(DATABASE_NAME);
  console.log(`Filling the new database ${DATABASE_NAME} with demo data…`);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  await migrateDatabase(storage.databaseUrl);

  const seedingServer = await startServerOnStorage(storage);
  await seedDemoData(seedingServer);
  await seedingServer.stopServer();
  await writeFile(SEEDED_MARKER_PATH, DATABASE_NAME);
}

/** Creates and seeds the development database on the first run, and migrates it on later runs. */
export async function prepareDevelopmentStorage() {
  const storage = { databaseUrl: getDatabaseUrl(DATABASE_NAME), mediaDirectory: MEDIA_DIRECTORY };
  const databases = await executeMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [
    DATABASE_NAME,
  ]);

  if (databases.length > 0 && existsSync(SEEDED_MARKER_PATH))
    await migrateDatabase(storage.databaseUrl);
  else await createSeededDatabase(storage);
  return storage;
}
