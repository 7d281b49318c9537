import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { createApiClient, expectSuccess } from '../support/apiClient.js';
import { createTemporaryDatabase, dropDatabase } from '../support/databases.js';
import { generatePhone, TEST_PASSWORD } from '../support/factories.js';
import { spawnCommand, startServerProcess } from '../support/serverProcess.js';

// Holds a request open until the test writes to the server's standard input.
const BLOCKING_SMS_SOURCE = `
  import { once } from 'node:events';
  export default {
    async send() {
      console.log('SMS pending');
      await once(process.stdin, 'data');
    },
  };`;

const { databaseName, databaseUrl } = await createTemporaryDatabase();
const cwd = await mkdtemp(path.join(tmpdir(), 'milepost-start-'));
const storage = { databaseUrl, mediaDirectory: path.join(cwd, 'media') };
after(async () => {
  await dropDatabase(databaseName);
  await rm(cwd, { recursive: true });
});

async function startServer(t, settings) {
  const server = await startServerProcess(storage, { settings, cwd });
  t.after(() => server.stopProcess());
  return { ...server, api: createApiClient(server.url) };
}

async function expectStartFailure(settings, expectedOutput) {
  const { exitCode, output } = await spawnCommand('start.js', storage, { settings, cwd }).exited;
  assert.match(output, expectedOutput);
  assert.equal(exitCode, 1);
  return output;
}

/** Returns a port on which every connection is closed at once. */
async function bindPort(t) {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close());
  return listener.address().port;
}

test('the server migrates an empty database and registers through SMS_MODULE', async (t) => {
  const { api, waitForOutput } = await startServer(t);
  const phone = generatePhone();
  await expectSuccess(api.post('/auth/codes', { phone, purpose: 'register' }));
  const [, code] = await waitForOutput(/"code":"(\d{6})"/);
  await expectSuccess(
    api.post('/auth/register', { phone, code, password: TEST_PASSWORD, role: 'customer' }),
  );
});

test('each missing setting is named', async () => {
  await expectStartFailure(
    { DATABASE_URL: '', SMS_MODULE: '' },
    /DATABASE_URL is required.*\nSMS_MODULE is required/,
  );
});

test('an invalid PORT is named', async () => {
  await expectStartFailure({ PORT: '70000' }, /PORT must be an integer from 0 to 65535/);
});

test('an invalid TRUST_PROXY is named', async () => {
  await expectStartFailure({ TRUST_PROXY: 'true' }, /TRUST_PROXY must be/);
});

test('TRUST_PROXY takes a list of addresses and ranges', async (t) => {
  const { url } = await startServer(t, { TRUST_PROXY: '127.0.0.1, 10.0.0.0/8,::1' });
  assert.equal((await fetch(`${url}/health`)).status, 200);
});

test('a port in use is reported', async (t) => {
  await expectStartFailure({ PORT: await bindPort(t) }, /Cannot listen on HOST and PORT/);
});

test('an absent SMS_MODULE file is reported', async () => {
  await expectStartFailure(
    { SMS_MODULE: 'absent.mjs' },
    /SMS_MODULE \(absent\.mjs\) cannot be loaded/,
  );
});

test('an SMS_MODULE without a send function is reported', async () => {
  await writeFile(path.join(cwd, 'empty.mjs'), 'export default {};');
  await expectStartFailure({ SMS_MODULE: 'empty.mjs' }, /must have the default export/);
});

test('a MEDIA_DIR that is a file is reported', async () => {
  await writeFile(path.join(cwd, 'file.txt'), '');
  await expectStartFailure({ MEDIA_DIR: 'file.txt' }, /MEDIA_DIR is not a writable directory/);
});

test('an unreachable database is reported without its password', async (t) => {
  const output = await expectStartFailure(
    { DATABASE_URL: `postgres://milepost:secret@127.0.0.1:${await bindPort(t)}/milepost` },
    /Cannot connect to the PostgreSQL database in DATABASE_URL: \w+/,
  );
  assert.doesNotMatch(output, /secret/);
});

test(
  'SIGTERM finishes the request in progress',
  { skip: process.platform === 'win32' && 'Windows has no SIGTERM' },
  async (t) => {
    await writeFile(path.join(cwd, 'blocking #1.mjs'), BLOCKING_SMS_SOURCE);
    const server = await startServer(t, { SMS_MODULE: './blocking #1.mjs' });
    const pendingResponse = server.api.post('/auth/codes', {
      phone: generatePhone(),
      purpose: 'register',
    });
    await server.waitForOutput(/SMS pending/);

    server.child.kill('SIGTERM');
    await server.waitForOutput(/Stopping on SIGTERM/);
    server.child.stdin.end('\n');

    await expectSuccess(pendingResponse);
    assert.equal((await server.exited).exitCode, 0);
  },
);
