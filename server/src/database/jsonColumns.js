import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

/** Builds a JSON object with camelCase keys from `columns` of `table`, plus `extraExpressions`. */
export function buildJsonRow(table, columns, extraExpressions) {
  const references = columns.map((column) => [column, sql.ref(`${table}.${column}`)]);
  return jsonBuildObject({ ...Object.fromEntries(references), ...extraExpressions });
}
