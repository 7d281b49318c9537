import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import committedDocument from '../../docs/openapi.json' with { type: 'json' };
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

test('docs/openapi.json matches the routes; `npm run docs:api` regenerates it', () => {
  assert.deepEqual(committedDocument, JSON.parse(JSON.stringify(testServer.server.swagger())));
});
