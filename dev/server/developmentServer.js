import { execSync } from 'node:child_process';
import path from 'node:path';
import { createServer } from '@milepost/server/createServer';
import { connectDatabase } from '@milepost/server/database/connectDatabase';
import { createMediaStore } from '@milepost/server/media/mediaStore';
import { readSettings } from '@milepost/server/settings';
import { createSmsOutbox } from '@milepost/test/standIns/smsOutbox';
import getPort, { portNumbers } from 'get-port';
import { prepareDevelopmentStorage } from './developmentDatabase.js';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Tries the following ports in order, so the address stays the same from one run to the next. */
export function findFreePort(preferredPort) {
  return getPort({ port: portNumbers(preferredPort, preferredPort + 20) });
}

function printSms({ phone, code, purpose }) {
  console.log(`SMS to ${phone} (${purpose}): ${code}`);
}

/** Starts the API and the console on `host`, with the SMS stand-in. Returns the port. */
export async function startDevelopmentServer(host) {
  const { databaseUrl, mediaDirectory } = await prepareDevelopmentStorage();
  execSync('npm run build', { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });

  const server = await createServer({
    db: connectDatabase(databaseUrl),
    sms: createSmsOutbox(printSms),
    media: createMediaStore(mediaDirectory),
  });
  const port = await findFreePort(readSettings(['PORT']).PORT);
  await server.listen({ host, port });
  return port;
}
