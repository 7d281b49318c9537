// Shared by cars and addresses: an owner has a limited number of records, and exactly one of them
// is the default. Each write must run inside `runOwnerTransaction`.
import { createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';
import { assertBelowLimit } from './assertBelowLimit.js';
import { lockUser } from './lockUser.js';

/** Runs `callback(transaction)` while no other request can change the records of `ownerId`. */
export function runOwnerTransaction(db, ownerId, callback) {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    return callback(transaction);
  });
}

/** Returns one page of the owner's records, oldest first. */
export function listOwnedRecords(db, { table, ownerId }, pageQuery) {
  const query = db.selectFrom(table).selectAll().where('ownerId', '=', ownerId);
  return fetchPage(query, pageQuery, { direction: 'asc' });
}

export function getOwnedRecord(db, { table, ownerId, id }) {
  return db
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

function clearDefault(transaction, { table, ownerId }) {
  return transaction
    .updateTable(table)
    .set({ isDefault: false })
    .where('ownerId', '=', ownerId)
    .where('isDefault', '=', true)
    .execute();
}

async function setDefault(transaction, { table, ownerId, id }) {
  await clearDefault(transaction, { table, ownerId });
  await transaction.updateTable(table).set({ isDefault: true }).where('id', '=', id).execute();
}

/** Moves the default to the oldest record other than `id`, if there is one. */
async function promoteOldestRecord(transaction, { table, ownerId, id }) {
  const oldestRecord = await transaction
    .selectFrom(table)
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '!=', id)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (oldestRecord) await setDefault(transaction, { table, ownerId, id: oldestRecord.id });
}

/** Inserts `values`, or throws `limit.errorCode` when the owner has `limit.max` records. */
export async function insertOwnedRecord(transaction, { table, ownerId, limit }, values) {
  const recordsQuery = transaction.selectFrom(table).where('ownerId', '=', ownerId);
  const recordCount = await assertBelowLimit(recordsQuery, limit);

  if (values.isDefault) await clearDefault(transaction, { table, ownerId });
  return transaction
    .insertInto(table)
    .values({ ...values, ownerId, isDefault: values.isDefault || recordCount === 0 })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Applies `changes` to `record`. The owner's only record stays the default. */
export async function updateOwnedRecord(transaction, { table, record }, changes) {
  const { isDefault, ...columns } = changes;
  const key = { table, ownerId: record.ownerId, id: record.id };
  if (isDefault === true && !record.isDefault) await setDefault(transaction, key);
  if (isDefault === false && record.isDefault) await promoteOldestRecord(transaction, key);

  if (Object.keys(columns).length === 0) return getOwnedRecord(transaction, key);
  return transaction
    .updateTable(table)
    .set(columns)
    .where('id', '=', record.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteOwnedRecord(transaction, { table, ownerId, id }) {
  const { isDefault } = await transaction
    .deleteFrom(table)
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .returning('isDefault')
    .executeTakeFirstOrThrow(createNotFoundError);
  if (isDefault) await promoteOldestRecord(transaction, { table, ownerId, id });
}
