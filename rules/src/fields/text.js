import { z } from 'zod';
import { reportIssue } from '../issues.js';
import { countCharacters, normalizeInput } from '../text.js';

// PostgreSQL rejects NUL in text, and unpaired surrogates in jsonb.
// eslint-disable-next-line no-control-regex
export const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u007F\uD800-\uDFFF]/u;
// The longest standard emoji has 15 UTF-16 code units. The bound stops unlimited combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

function exceedsLength(text, maxLength) {
  if (text.length <= maxLength) return false;
  return (
    text.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER || countCharacters(text) > maxLength
  );
}

/** Defines required, trimmed text. Line breaks become spaces unless `isMultiline` is set. */
export function defineText(maxLength, { isMultiline = false } = {}) {
  return z
    .string()
    .transform((input, context) => {
      const text = isMultiline
        ? input.trim().replace(/\r\n?/g, '\n')
        : input.trim().replace(/[\t-\r]+/g, ' ');
      if (exceedsLength(text, maxLength)) {
        return reportIssue(context, 'TEXT_TOO_LONG', { max: maxLength });
      }
      if (UNSTORABLE_CHARACTERS.test(text)) return reportIssue(context, 'TEXT_CONTROL_CHARACTER');
      if (normalizeInput(text) === '') return reportIssue(context, 'REQUIRED');
      return text;
    })
    .describe(`At most ${maxLength} characters`);
}
