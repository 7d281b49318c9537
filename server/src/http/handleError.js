import { describeIssue } from '@milepost/rules/issues';
import { MAX_JSON_BODY_BYTES } from '@milepost/rules/limits';
import { formatMessage, getFieldLabel, MESSAGES } from '@milepost/rules/messages';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';
import { ApiError } from './ApiError.js';
import { getRequestLanguage } from './language.js';
import { ValidationError } from './schemaCompilers.js';

const MAX_REPORTED_ISSUES = 20;

function buildValidationBody(error, language) {
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUES);
  const fields = {};
  for (const issue of issues) {
    fields[issue.path.join('.') || error.validationContext] ??= describeIssue(issue, language);
  }
  const message = formatMessage('INVALID_INPUT', language, {
    field: getFieldLabel(issues[0].path[0] ?? error.validationContext, language),
    cause: describeIssue(issues[0], language),
  });
  return { code: 'INVALID_INPUT', message, fields };
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') return new ApiError('MALFORMED_JSON');
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('BODY_TOO_LARGE', { params: { limitKb: MAX_JSON_BODY_BYTES / 1024 } });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('MALFORMED_REQUEST', { params: { cause: error.message } });
  }
  return new ApiError(isDatabaseUnavailable(error) ? 'DATABASE_UNAVAILABLE' : 'INTERNAL_ERROR');
}

/** Fastify's error handler: sends every failure in the API's error format. */
export function handleError(error, request, reply) {
  const language = getRequestLanguage(request);
  if (error instanceof ValidationError) {
    return reply.status(400).send(buildValidationBody(error, language));
  }

  const { code, params, field, details, retryAfterSeconds, cause } = convertToApiError(error);
  const { status } = MESSAGES[code];
  if (status >= 500) request.log.error({ err: cause ?? error, req: request }, code);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);

  const message = formatMessage(code, language, params);
  const fields = field ? { [field]: message } : undefined;
  return reply.status(status).send({ code, message, fields, ...details });
}
