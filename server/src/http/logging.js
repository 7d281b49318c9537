/**
 * Builds pino options that omit personal data. A request is logged as its route pattern. An error is
 * logged without its message, which can quote a value from the request.
 */
export function buildLoggerOptions(logStream) {
  return {
    stream: logStream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        constraint: error.constraint,
        stack: error.stack?.replace(error.message, ''),
      }),
    },
  };
}
