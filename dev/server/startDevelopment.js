import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort, ROOT_DIRECTORY, startDevelopmentServer } from './developmentServer.js';
import { DEFAULT_EXPO_PORT, startExpo } from './expoProcess.js';
import { runCommand } from './runCommand.js';

const RETRY_INTERVAL_MS = 500;

/** Resolves when Metro has built the bundle, so that the printed addresses open at once. */
async function waitForBundle(appUrl) {
  let pageResponse;
  while (!pageResponse) {
    pageResponse = await fetch(appUrl).catch(() => sleep(RETRY_INTERVAL_MS));
  }
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await pageResponse.text());
  await fetch(new URL(bundlePath, appUrl), { method: 'HEAD' });
}

await runCommand(async () => {
  const serverUrl = `http://127.0.0.1:${await startDevelopmentServer('127.0.0.1')}`;
  const appPort = await findFreePort(DEFAULT_EXPO_PORT);

  console.log('Building the app. The first build takes about a minute…');
  startExpo({
    projectDirectory: path.join(ROOT_DIRECTORY, 'dev'),
    expoArguments: ['--localhost', '--port', String(appPort)],
    environment: { EXPO_PUBLIC_API_URL: serverUrl, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await waitForBundle(`http://127.0.0.1:${appPort}`);

  // The two host names are different origins, so each window keeps its own session.
  console.log(`
Milepost is running.

  Customer     http://localhost:${appPort}
  Merchant     http://127.0.0.1:${appPort}
  Console      ${serverUrl}/admin
  API          ${serverUrl}/api/v1
  Test logins  dev/README.md

SMS codes appear here. Ctrl-C stops everything.
`);
});
