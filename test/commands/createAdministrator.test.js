import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectSuccess } from '../support/apiClient.js';
import { signInAdministrator, TEST_PASSWORD } from '../support/factories.js';
import { spawnCommand } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

function runCommand(commandArguments, standardInput) {
  const options = { commandArguments, settings: { SMS_MODULE: '' } };
  const { child, exited } = spawnCommand('createAdministrator.js', testServer, options);
  child.stdin.end(standardInput);
  return exited;
}

test('an administrator created from standard input can sign in', async () => {
  const password = 'a passphrase of more than 20 characters';
  const { exitCode } = await runCommand(['Li.Wei'], `${password}\r\n`);
  assert.equal(exitCode, 0);
  await expectSuccess(testServer.api.post('/admin/sign-in', { username: 'li.wei', password }));
});

test('an existing username is refused', async () => {
  const { username } = await signInAdministrator(testServer);
  const { exitCode, output } = await runCommand([username], TEST_PASSWORD);
  assert.match(output, /already exists/);
  assert.equal(exitCode, 1);
});

test('a weak password is refused with its cause', async () => {
  const { exitCode, output } = await runCommand(['zhang'], 'onlyletters');
  assert.match(output, /Password: Include both letters and digits/);
  assert.equal(exitCode, 1);
});

test('a missing name prints the usage', async () => {
  const { exitCode, output } = await runCommand([]);
  assert.match(output, /Usage: npm run admin:create -- NAME/);
  assert.equal(exitCode, 1);
});
