import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Serves serveFixtures.js during this file's tests. The returned object then holds its records. */
export function setUpFixtureServer() {
  const fixtures = {};
  let serverProcess;

  beforeAll(async () => {
    serverProcess = fork(require.resolve('./serveFixtures.js'));
    const [records] = await once(serverProcess, 'message');
    Object.assign(fixtures, records);
  });

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });

  return fixtures;
}
