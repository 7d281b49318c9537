/** A refusal that the error handler sends as `{ code, message, fields?, ...details }`. */
export class ApiError extends Error {
  /**
   * `code` is a key of MESSAGES and `params` fills its placeholders. `field` names the request
   * field at fault. `details` holds extra properties of the response body. `cause` is the
   * underlying error, which is logged for a 5xx.
   */
  constructor(code, { params, field, details, retryAfterSeconds, cause } = {}) {
    super(code, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
    this.field = field;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** For Kysely's `executeTakeFirstOrThrow`. */
export function createNotFoundError() {
  return new ApiError('NOT_FOUND');
}

export function createRateLimitError(retryAfterMs) {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const params = { minutes: Math.ceil(retryAfterSeconds / 60) };
  return new ApiError('RATE_LIMITED', { params, retryAfterSeconds });
}
