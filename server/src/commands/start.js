import { access, constants, mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import { systemClock } from '../clock.js';
import { createServer } from '../createServer.js';
import { scheduleMaintenance } from '../maintenance/scheduleMaintenance.js';
import { createMediaStore } from '../media/mediaStore.js';
import { readSettings } from '../settings.js';
import { loadSmsModule } from './loadSmsModule.js';
import { openDatabase } from './openDatabase.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function openMediaStore(mediaDirectory) {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIR is not a writable directory: ${error.message}`);
  }
  return createMediaStore(mediaDirectory);
}

async function startServer() {
  const settings = readSettings();
  const context = {
    sms: await loadSmsModule(settings.SMS_MODULE),
    media: await openMediaStore(settings.MEDIA_DIR),
    db: await openDatabase(settings.DATABASE_URL),
    clock: systemClock,
  };
  const server = await createServer({ ...context, trustProxy: settings.TRUST_PROXY });
  const stopMaintenance = scheduleMaintenance(context, server.log);

  const shutdownOptions = {
    delay: SHUTDOWN_TIMEOUT_MS,
    logger: server.log,
    // The default handler would log the error's message.
    onSecondError: (err) => server.log.error({ err }, 'Exiting after another uncaught error'),
  };
  closeWithGrace(shutdownOptions, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'Stopping after an uncaught error');
    else server.log.info(`Stopping on ${signal}`);
    // close() ends only the connections that are idle now. This ends the rest after their response.
    server.server.keepAliveTimeout = 1;
    await Promise.all([server.close(), stopMaintenance()]);
    await context.db.destroy();
  });

  await server.listen({ host: settings.HOST, port: settings.PORT }).catch((error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${error.message}`);
  });
}

try {
  await startServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
