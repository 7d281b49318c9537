import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

function describeRoute(documentedRoute) {
  const { schema, url } = jsonSchemaTransform(documentedRoute);
  const access = documentedRoute.route.config?.access ?? 'public';
  const security = access === 'public' ? [] : [{ accessToken: [] }];
  return { url, schema: { ...schema, security, 'x-access': access } };
}

/** Makes `server.swagger()` return the OpenAPI document of the routes registered afterwards. */
export async function registerOpenApi(server) {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Milepost API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
}
