import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../console/dist');
const NOT_BUILT_MESSAGE = 'The console is not built. Run "npm run build", then reload this page.';

/** Serves the administrator's console at /admin. The console routes its own pages. */
export async function registerConsoleFiles(server, { buildDirectory = BUILD_DIRECTORY }) {
  await server.register(fastifyStatic, {
    root: path.join(buildDirectory, 'assets'),
    prefix: '/admin/assets/',
    // Each asset's file name contains a hash of its content.
    immutable: true,
    maxAge: '1y',
    suppressWarning: true,
  });

  function sendIndexPage(_request, reply) {
    if (!existsSync(path.join(buildDirectory, 'index.html'))) {
      return reply.status(503).send(NOT_BUILT_MESSAGE);
    }
    return reply.sendFile('index.html', buildDirectory, { immutable: false, maxAge: 0 });
  }

  server.get('/admin', { schema: { hide: true } }, sendIndexPage);
  server.get('/admin/*', { schema: { hide: true } }, sendIndexPage);
}
