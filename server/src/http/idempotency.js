import { defineOptional } from '@milepost/rules/fields/optional';
import { z } from 'zod';

const HEADER_NAME = 'idempotency-key';
const MAX_KEY_LENGTH = 255;

export const idempotencyHeadersSchema = z.looseObject({
  [HEADER_NAME]: defineOptional(z.string().max(MAX_KEY_LENGTH)).describe(
    'A repeated request with the same key returns the first record',
  ),
});

export function getIdempotencyKey(request) {
  return request.headers[HEADER_NAME] ?? null;
}
