import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServer } from '@milepost/server/createServer';
import { connectDatabase } from '@milepost/server/database/connectDatabase';
import { migrateDatabase } from '@milepost/server/database/migrateDatabase';
import { createMediaStore } from '@milepost/server/media/mediaStore';
import { createAdjustableClock } from '../standIns/adjustableClock.js';
import { createSmsOutbox } from '../standIns/smsOutbox.js';
import { createApiClient } from './apiClient.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';

/**
 * Starts the real server on a loopback port, with the SMS and clock stand-ins. The result also
 * serves as the `context` argument of the server's service functions.
 */
export async function startServerOnStorage({ databaseUrl, mediaDirectory }) {
  const context = {
    db: connectDatabase(databaseUrl),
    sms: createSmsOutbox(),
    media: createMediaStore(mediaDirectory),
    clock: createAdjustableClock(),
  };

  const logLines = [];
  const server = await createServer({
    ...context,
    logStream: { write: (line) => logLines.push(line) },
  });
  // The server's log omits error messages, which a failing test needs.
  server.addHook('onError', async (_request, _reply, error) => {
    if (error.name !== 'ApiError' && !error.statusCode) console.error(error);
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    server.server.closeAllConnections();
    await server.close();
    await context.db.destroy();
  }

  return {
    ...context,
    server,
    url,
    api: createApiClient(url),
    databaseUrl,
    mediaDirectory,
    logLines,
    stopServer,
  };
}

/** Like `startServerOnStorage`, with a temporary database and media directory. */
export async function startTestServer() {
  const { databaseName, databaseUrl } = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'milepost-media-'));
  const testServer = await startServerOnStorage({ databaseUrl, mediaDirectory });

  async function stopServer() {
    await testServer.stopServer();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  }

  return { ...testServer, stopServer };
}
