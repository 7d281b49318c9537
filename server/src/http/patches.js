import { isDeepStrictEqual } from 'node:util';
import { compileValidator } from './schemaCompilers.js';

/** Returns the names of the fields in `changes` whose values differ from those in `record`. */
export function findChangedFields(record, changes) {
  return Object.keys(changes).filter((field) => !isDeepStrictEqual(changes[field], record[field]));
}

/** Checks the rules of `schema` that span several fields against `record` with `changes` applied. */
export function assertValidAfterChanges(schema, record, changes) {
  const { error } = compileValidator({ schema })({ ...record, ...changes });
  if (error) throw error;
}
