import buildSerializer from 'fast-json-stringify';
import { z } from 'zod';

export class ValidationError extends Error {
  constructor(issues) {
    super('The request does not match its schema');
    this.name = 'ValidationError';
    this.statusCode = 400;
    this.issues = issues;
  }
}

/** Keeps zod's issues untranslated, because the language is known only per request. */
export function compileValidator({ schema }) {
  return (input) => {
    // An absent body is equivalent to an empty object.
    const result = schema.safeParse(input ?? {}, { reportInput: true });
    return result.success
      ? { value: result.data }
      : { error: new ValidationError(result.error.issues) };
  };
}

/** Serializes only the properties that the response `schema` lists, so no other column can leak. */
export function compileSerializer({ schema }) {
  return buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }));
}
