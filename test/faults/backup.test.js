// Runs the shell commands of docs/deployment.md as they are written.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { migrateDatabase } from '@milepost/server/database/migrateDatabase';
import { PHOTO_SIZES } from '@milepost/server/media/mediaStore';
import which from 'which';
import { createApiClient, expectSuccess } from '../support/apiClient.js';
import { createTemporaryDatabase, dropDatabase } from '../support/databases.js';
import { startServerOnStorage, startTestServer } from '../support/testServer.js';
import { readAllRows } from '../support/databaseState.js';
import { createSampleRecords } from './support/sampleRecords.js';

const MANUAL_URL = new URL('../../docs/deployment.md', import.meta.url);
const missingProgram = ['sh', 'pg_dump', 'pg_restore'].find(
  (name) => !which.sync(name, { nothrow: true }),
);

/** Runs the first shell block under `heading` of the manual, with the settings for `storage`. */
async function runManualCommands(heading, storage, cwd) {
  const manual = await readFile(MANUAL_URL, 'utf8');
  const [, script] = new RegExp(`\n## ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, 's').exec(manual);
  const env = {
    ...process.env,
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIR: storage.mediaDirectory,
  };
  await promisify(execFile)('sh', ['-e', '-c', script], { env, cwd });
}

async function downloadAllPhotos({ db, url }, administrator) {
  const api = createApiClient(url, administrator.accessToken);
  const photos = await db.selectFrom('media').select('key').orderBy('key').execute();
  const paths = photos.flatMap(({ key }) =>
    PHOTO_SIZES.map((size) => `/media/${key}?size=${size}`),
  );
  return Promise.all(paths.map((photoPath) => expectSuccess(api.get(photoPath))));
}

/** Backs up a running server, deletes its storage, and returns what it held. */
async function createBackup(workingDirectory) {
  const originalServer = await startTestServer();
  try {
    const records = await createSampleRecords(originalServer);
    await runManualCommands('Backup', originalServer, workingDirectory);
    const photos = await downloadAllPhotos(originalServer, records.administrator);
    return { records, photos, rows: await readAllRows(originalServer.db) };
  } finally {
    await originalServer.stopServer();
  }
}

describe(
  'a restored backup',
  { skip: missingProgram && `${missingProgram} is not on PATH` },
  () => {
    let workingDirectory;
    let database;
    let original;
    let restoredServer;

    before(async () => {
      workingDirectory = await mkdtemp(path.join(tmpdir(), 'milepost-backup-'));
      database = await createTemporaryDatabase();
      original = await createBackup(workingDirectory);

      const storage = {
        ...database,
        mediaDirectory: path.join(workingDirectory, 'restored media'),
      };
      await runManualCommands('Restore', storage, workingDirectory);
      await migrateDatabase(database.databaseUrl);
      restoredServer = await startServerOnStorage(storage);
    });

    after(async () => {
      await restoredServer?.stopServer();
      await dropDatabase(database.databaseName);
      await rm(workingDirectory, { recursive: true });
    });

    test('holds every row', async () => {
      assert.deepEqual(await readAllRows(restoredServer.db), original.rows);
    });

    test('serves every photo in every size', async () => {
      const photos = await downloadAllPhotos(restoredServer, original.records.administrator);
      assert.ok(photos.length > 0);
      assert.deepEqual(photos, original.photos);
    });

    test('continues the order numbers for a session from before the backup', async () => {
      const { customer, mailingFields, mailingOrder: latestOrder } = original.records;
      const api = createApiClient(restoredServer.url, customer.accessToken);
      const order = await expectSuccess(api.post('/orders/mailing', mailingFields));
      const getSequenceNumber = ({ number }) => Number(number.split('-')[1]);
      assert.equal(getSequenceNumber(order), getSequenceNumber(latestOrder) + 1);
    });
  },
);
