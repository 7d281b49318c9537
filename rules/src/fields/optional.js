import { z } from 'zod';

function convertBlankToNull(value) {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

/**
 * Makes `schema` optional. A blank string parses to null, which clears the value; an absent field
 * stays undefined, which a PATCH leaves unchanged.
 */
export function defineOptional(schema) {
  return z.preprocess(convertBlankToNull, schema.nullable()).optional();
}
