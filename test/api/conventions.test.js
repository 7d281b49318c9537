import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError } from '../support/apiClient.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

test('GET /health answers 200 while the database answers', async () => {
  const response = await fetch(`${testServer.url}/health`);
  assert.equal(response.status, 200);
});

test('an unknown path answers 404 in English by default', async () => {
  const error = await expectError(testServer.api.get('/unknown'), 404, 'NOT_FOUND');
  assert.equal(error.message, 'We couldn’t find that');
});

test('an error message follows Accept-Language', async () => {
  const { body } = await testServer.api.get('/unknown', { 'accept-language': 'zh-CN,en;q=0.5' });
  assert.equal(body.message, '未找到相关内容');
});

test('a path with invalid percent-encoding answers 400', async () => {
  await expectError(testServer.api.get('/%E0%A4%A'), 400, 'MALFORMED_REQUEST');
});
