import { idSchema } from '@milepost/rules/fields/identifiers';
import { defineInteger } from '@milepost/rules/fields/numbers';
import { defineOptional } from '@milepost/rules/fields/optional';
import { reportIssue } from '@milepost/rules/issues';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@milepost/rules/limits';
import { z } from 'zod';

const CURSOR_SEPARATOR = '|';
// PostgreSQL has no year 0000, which ISO 8601 allows.
const cursorPartsSchema = z.tuple([z.iso.datetime().regex(/^[12]/), idSchema]);

const cursorSchema = z
  .string()
  .max(200)
  .transform((cursor, context) => {
    const parts = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
    const result = cursorPartsSchema.safeParse(parts);
    if (!result.success) return reportIssue(context, 'CURSOR_INVALID');
    const [sortValue, id] = result.data;
    return { sortValue, id };
  });

function encodeCursor(sortValue, id) {
  const parts = [new Date(sortValue).toISOString(), id];
  return Buffer.from(parts.join(CURSOR_SEPARATOR)).toString('base64url');
}

export const pageQuerySchema = z.object({
  cursor: defineOptional(cursorSchema),
  limit: defineOptional(defineInteger({ min: 1, max: MAX_PAGE_SIZE })),
});

export function definePage(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/**
 * Executes `query` as one keyset page. `sortColumn` is a timestamp or date column and `idColumn`
 * breaks ties. `query` must select `sortColumn` under its own name and `idColumn` as `id`.
 */
export async function fetchPage(
  query,
  { cursor, limit },
  { sortColumn = 'createdAt', idColumn = 'id', direction = 'desc' } = {},
) {
  const pageSize = limit ?? DEFAULT_PAGE_SIZE;
  let pageQuery = query
    .orderBy(sortColumn, direction)
    .orderBy(idColumn, direction)
    .limit(pageSize + 1);
  if (cursor) {
    const operator = direction === 'desc' ? '<' : '>';
    pageQuery = pageQuery.where(({ eb, refTuple, tuple }) =>
      eb(refTuple(sortColumn, idColumn), operator, tuple(cursor.sortValue, cursor.id)),
    );
  }

  const rows = await pageQuery.execute();
  if (rows.length <= pageSize) return { items: rows, nextCursor: null };

  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  const sortProperty = sortColumn.split('.').at(-1);
  return { items, nextCursor: encodeCursor(lastItem[sortProperty], lastItem.id) };
}
