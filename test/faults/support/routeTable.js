const API_PREFIX = '/api/v1';

function describeRoute(urlTemplate, method, operation) {
  const parameters = operation.parameters ?? [];
  const getParameterSchemas = (location) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, schema]),
    );
  return {
    name: `${method} ${urlTemplate.replace(API_PREFIX, '')}`,
    method,
    urlTemplate,
    access: operation['x-access'],
    fieldSchemas: {
      params: getParameterSchemas('path'),
      query: getParameterSchemas('query'),
      body: operation.requestBody?.content['application/json'].schema.properties ?? {},
    },
  };
}

/** Lists the routes of the Fastify `server`, each with a `name` such as "GET /cars/{id}". */
export function listRoutes(server) {
  return Object.entries(server.swagger().paths).flatMap(([urlTemplate, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      describeRoute(urlTemplate, method.toUpperCase(), operation),
    ),
  );
}

/** Lists `{ location, name }` for each input field of `route` that holds IDs or media keys. */
export function listIdFields(route) {
  return Object.entries(route.fieldSchemas).flatMap(([location, schemas]) =>
    Object.keys(schemas)
      .filter((name) => JSON.stringify(schemas[name]).includes('"format":"uuid"'))
      .map((name) => ({ location, name })),
  );
}

/** Returns a copy of `sample` in which one field has `value`. */
export function replaceField(sample, { location, name }, value) {
  return { ...sample, [location]: { ...sample[location], [name]: value } };
}

/**
 * Returns `{ method, url, headers, body }` for a sample of `route`. A string `body` is sent as JSON
 * without encoding, and an array in `query` repeats its parameter.
 */
export function buildHttpRequest(route, { account, params, query = {}, body }) {
  const path = route.urlTemplate.replace(/\{(\w+)\}/g, (_placeholder, name) =>
    encodeURIComponent(params[name]),
  );
  const searchParams = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => [value].flat().map((item) => [name, item])),
  );
  const isJson = body !== undefined && !(body instanceof FormData);
  return {
    method: route.method,
    url: `${path}?${searchParams}`,
    headers: {
      ...(account && { authorization: `Bearer ${account.accessToken}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
  };
}

/** Injects a sample of `route` into the Fastify `server`, and resolves to `{ status, body }`. */
export async function sendSample({ server }, route, sample) {
  const response = await server.inject(buildHttpRequest(route, sample));
  const hasJson = response.headers['content-type']?.includes('json');
  return { status: response.statusCode, body: hasJson ? response.json() : response.body };
}
