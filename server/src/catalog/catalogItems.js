// What products and coupons have in common. An `itemKey` is `{ table, shopId, id }`, where `table`
// is 'products' or 'coupons'.
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';

function selectItems(db, { table, shopId }) {
  return db.selectFrom(table).selectAll().where('shopId', '=', shopId);
}

function selectItem(db, itemKey) {
  return selectItems(db, itemKey).where('id', '=', itemKey.id);
}

/** Calls `operation(item, transaction)` while concurrent orders, claims and edits wait. */
function runWithLockedItem(db, itemKey, operation) {
  return db.transaction().execute(async (transaction) => {
    const item = await selectItem(transaction, itemKey)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    return operation(item, transaction);
  });
}

export function listItems({ db }, { table, shopId }, { status, ...pageQuery }) {
  const query = selectItems(db, { table, shopId });
  return fetchPage(status ? query.where('status', '=', status) : query, pageQuery);
}

export function getItem({ db }, itemKey) {
  return selectItem(db, itemKey).executeTakeFirstOrThrow(createNotFoundError);
}

/** A repeated `fields.idempotencyKey` returns the item that the first request created. */
export function createDraft({ db, clock }, { table, shopId }, fields) {
  const now = clock.now();
  // The update changes nothing; unlike DO NOTHING, it returns the conflicting row.
  return db
    .insertInto(table)
    .values({ ...fields, shopId, createdAt: now, updatedAt: now })
    .onConflict((conflict) =>
      conflict.columns(['shopId', 'idempotencyKey']).doUpdateSet({ shopId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Applies what `getChanges(item, transaction)` returns for the locked row; it throws to refuse. */
export function updateItem({ db, clock }, itemKey, getChanges) {
  return runWithLockedItem(db, itemKey, async (item, transaction) => {
    const changes = await getChanges(item, transaction);
    return transaction
      .updateTable(itemKey.table)
      .set({ ...changes, updatedAt: clock.now() })
      .where('id', '=', item.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Publishing a Published item keeps its `publishedAt`, so a retry does not reorder the lists. */
export function buildPublicationChanges(item, now) {
  return item.status === 'Published' ? {} : { status: 'Published', publishedAt: now };
}

export function delistItem(context, itemKey) {
  return updateItem(context, itemKey, (item) => {
    if (item.status === 'Draft') throw new ApiError('CATALOG_ITEM_NOT_PUBLISHED');
    return { status: 'Delisted' };
  });
}

export function deleteDraft({ db }, itemKey) {
  return runWithLockedItem(db, itemKey, async (item, transaction) => {
    if (item.status !== 'Draft') throw new ApiError('CATALOG_ITEM_NOT_DRAFT');
    await transaction.deleteFrom(itemKey.table).where('id', '=', item.id).execute();
  });
}
