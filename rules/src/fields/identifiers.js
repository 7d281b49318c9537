import { z } from 'zod';
import { reportIssue } from '../issues.js';
import { MAX_PHOTO_COUNT } from '../limits.js';
import { normalizeIdentifier } from '../text.js';

export const idSchema = z.guid().toLowerCase();

export const mediaKeySchema = idSchema;
export const mediaKeyListSchema = z.array(mediaKeySchema).max(MAX_PHOTO_COUNT);

/** An SMS code or a redemption code. */
export const sixDigitCodeSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const code = normalizeIdentifier(input);
    return /^\d{6}$/.test(code) ? code : reportIssue(context, 'CODE_FORMAT_INVALID');
  })
  .describe('6 digits');
