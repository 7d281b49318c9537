import { z } from 'zod';
import { formatMessage } from './messages.js';

/**
 * Adds the message `messageCode` as an issue from a zod transform or superRefine. `path` attaches
 * an object-level issue to a field.
 */
export function reportIssue(context, messageCode, { path, ...messageParams } = {}) {
  context.addIssue({ code: 'custom', path, params: { messageCode, messageParams } });
  return z.NEVER;
}

/** Returns the message for a zod `issue`, which must include its `input`. */
export function describeIssue(issue, language) {
  if (issue.params?.messageCode) {
    return formatMessage(issue.params.messageCode, language, issue.params.messageParams);
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return formatMessage('REQUIRED', language);
  }
  if (issue.code === 'invalid_type') {
    return formatMessage('TYPE_INVALID', language, { expected: issue.expected });
  }
  if (issue.code === 'invalid_value') {
    return formatMessage('OPTION_INVALID', language, { options: issue.values.join(', ') });
  }
  if (issue.code === 'too_big' && issue.origin !== 'number') {
    const messageCode = issue.origin === 'array' ? 'LIST_TOO_LONG' : 'TEXT_TOO_LONG';
    return formatMessage(messageCode, language, { max: issue.maximum });
  }
  return formatMessage(issue.format === 'guid' ? 'ID_INVALID' : 'FORMAT_INVALID', language);
}
