import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const ERROR_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};
const ERROR_RESPONSE = { description: 'A refusal or a failure', $ref: 'Error#' };

function describeRoute(documentedRoute) {
  const { schema, url } = jsonSchemaTransform(documentedRoute);
  const access = documentedRoute.route.config?.access ?? 'public';
  const security = access === 'public' ? [] : [{ accessToken: [] }];
  const response = { ...schema.response, default: ERROR_RESPONSE };
  return { url, schema: { ...schema, response, security, 'x-access': access } };
}

/** Makes `server.swagger()` return the OpenAPI document of the routes registered afterwards. */
export async function registerOpenApi(server) {
  server.addSchema({ $id: 'Error', ...ERROR_SCHEMA });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Milepost API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
    transform: describeRoute,
  });
}
