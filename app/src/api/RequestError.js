import { i18n } from '../locales/i18n';

const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/**
 * A failed API call. `code` is the server's error code, or OFFLINE, TIMEOUT, UNEXPECTED_RESPONSE or
 * SESSION_CHANGED. `message` is ready to display, and `details` holds the rest of the error body.
 */
export class RequestError extends Error {
  constructor({ code, message, fields, ...details }, status) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

export function createOfflineError() {
  return new RequestError({ code: 'OFFLINE', message: i18n.t('common.errors.offline') });
}

export function createUnexpectedResponseError() {
  return new RequestError({
    code: 'UNEXPECTED_RESPONSE',
    message: i18n.t('common.errors.unexpected'),
  });
}

export function convertAxiosError({ code, response }) {
  if (response?.data?.code) return new RequestError(response.data, response.status);
  if (TIMEOUT_ERROR_CODES.includes(code)) {
    return new RequestError({ code: 'TIMEOUT', message: i18n.t('common.errors.timeout') });
  }
  // A 5xx without the API's error body comes from a proxy that cannot reach the server.
  if (!response || response.status >= 500) return createOfflineError();
  return createUnexpectedResponseError();
}

/** Returns the text to display for any `error`, without exposing a programming error's message. */
export function getErrorMessage(error) {
  return error instanceof RequestError ? error.message : i18n.t('common.errors.unexpected');
}
