import { formatInteger } from '@milepost/rules/numbers';
import { ApiError } from '../http/ApiError.js';

/**
 * Returns the row count of `query`, or throws `errorCode` when it has reached `max`. The caller
 * must hold a lock that blocks concurrent inserts.
 */
export async function assertBelowLimit(query, { max, errorCode }) {
  const { rowCount } = await query
    .select(({ fn }) => fn.countAll().as('rowCount'))
    .executeTakeFirstOrThrow();
  if (rowCount >= max) throw new ApiError(errorCode, { params: { max: formatInteger(max) } });
  return rowCount;
}
