import cors from '@fastify/cors';
import { MAX_JSON_BODY_BYTES } from '@milepost/rules/limits';
import Fastify, { LogController } from 'fastify';
import helmet from 'helmet';
import { sql } from 'kysely';
import { z } from 'zod';
import { systemClock } from './clock.js';
import { ApiError } from './http/ApiError.js';
import { registerConsoleFiles } from './http/consoleFiles.js';
import { handleError } from './http/handleError.js';
import { buildLoggerOptions } from './http/logging.js';
import { registerOpenApi } from './http/openApi.js';
import { compileSerializer, compileValidator } from './http/schemaCompilers.js';
import { registerApi } from './registerApi.js';

const PREFLIGHT_CACHE_SECONDS = 7200;
const HEALTH_SCHEMA = {
  summary: 'Check that the database answers',
  response: { 200: z.object({ status: z.string() }) },
};

/**
 * Builds the Fastify server without listening. `db` comes from `connectDatabase`, `media` from
 * `createMediaStore`, and `sms` is `{ async send({ phone, code, purpose }) }`.
 */
export async function createServer({
  db,
  sms,
  media,
  clock = systemClock,
  trustProxy = false,
  logStream = process.stdout,
}) {
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy,
    logger: buildLoggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND');
  });

  // Any origin is safe here: requests carry a bearer token and never a cookie.
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
    },
  });
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  await registerOpenApi(server);

  server.get('/health', { schema: HEALTH_SCHEMA }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
  await server.register(registerApi, { prefix: '/api/v1', context: { db, sms, media, clock } });
  await server.register(registerConsoleFiles);

  return server;
}
