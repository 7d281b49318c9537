import { execFileSync } from 'node:child_process';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expoCli.js';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../dev');

/** Makes a release build of the dev entry and serves it on a loopback port. */
export async function serveWebBuild() {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(PROJECT_DIRECTORY, 'dist') });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, stopServer: () => server.close() };
}
