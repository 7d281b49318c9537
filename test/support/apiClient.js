import assert from 'node:assert/strict';

/** Creates an HTTP client for /api/v1. Each method resolves to `{ status, headers, body }`. */
export function createApiClient(serverUrl, accessToken) {
  async function sendRequest(method, path, body, extraHeaders) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}/api/v1${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    const responseBody = hasJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  return {
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
    delete: (path, body, headers) => sendRequest('DELETE', path, body, headers),
  };
}

/** Awaits `pendingResponse`, asserts a 2xx status and returns the body. */
export async function expectSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  assert.ok(
    status >= 200 && status < 300,
    `Expected 2xx, received ${status}: ${JSON.stringify(body)}`,
  );
  return body;
}

/** Awaits `pendingResponse`, asserts its status and error code, and returns the body. */
export async function expectError(pendingResponse, expectedStatus, expectedCode) {
  const { status, body } = await pendingResponse;
  assert.deepEqual({ status, code: body.code }, { status: expectedStatus, code: expectedCode });
  return body;
}
