const SMS_CODE_PATTERN = /^\d{6}$/;
const STACK_FRAME_PATTERN = /^ {4}at .+/gm;

function serializeError({ name, code, constraint, message, stack }) {
  return {
    type: name,
    // The SMS module receives a `code` too, and can copy it to its error.
    code: SMS_CODE_PATTERN.test(code) ? undefined : code,
    constraint,
    // A stack starts with the original message, which `message` may no longer equal.
    stack: String(stack).replace(message, '').match(STACK_FRAME_PATTERN)?.join('\n'),
  };
}

/**
 * Builds pino options that omit personal data. A request is logged as its route pattern. An error is
 * logged without its message, which can quote a value from the request.
 */
export function buildLoggerOptions(logStream) {
  return {
    stream: logStream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err: serializeError,
    },
  };
}
