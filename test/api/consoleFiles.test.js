import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { registerConsoleFiles } from '@milepost/server/http/consoleFiles';
import Fastify from 'fastify';

const INDEX_HTML = '<title>Console</title>';
const buildDirectory = await mkdtemp(path.join(tmpdir(), 'milepost-console-'));
after(() => rm(buildDirectory, { recursive: true }));
await mkdir(path.join(buildDirectory, 'assets'));
await writeFile(path.join(buildDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(buildDirectory, 'assets/index-1a2b.js'), 'export {};');
const server = Fastify().register(registerConsoleFiles, { buildDirectory });

for (const url of ['/admin', '/admin/', '/admin/news/new']) {
  test(`${url} serves the index page, to be revalidated on each visit`, async () => {
    const response = await server.inject(url);
    assert.equal(response.body, INDEX_HTML);
    assert.equal(response.headers['cache-control'], 'public, max-age=0');
  });
}

test('a hashed asset is cached as immutable', async () => {
  const response = await server.inject('/admin/assets/index-1a2b.js');
  assert.match(response.headers['cache-control'], /immutable/);
});

test('a missing asset is a 404 and not the index page', async () => {
  assert.equal((await server.inject('/admin/assets/index-old.js')).statusCode, 404);
});

test('an unbuilt console names the command that builds it', async () => {
  const options = { buildDirectory: path.join(buildDirectory, 'missing') };
  const response = await Fastify().register(registerConsoleFiles, options).inject('/admin');
  assert.equal(response.statusCode, 503);
  assert.match(response.body, /npm run build/);
});
