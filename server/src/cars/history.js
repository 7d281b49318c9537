import { getChinaDate } from '@milepost/rules/chinaTime';
import { MAX_CAR_HISTORY_ENTRIES } from '@milepost/rules/limits';
import { assertBelowLimit } from '../database/assertBelowLimit.js';
import { getOwnedRecord, runOwnerTransaction } from '../database/ownedRecords.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';
import { findChangedFields } from '../http/patches.js';

const ENTRY_LIMIT = { max: MAX_CAR_HISTORY_ENTRIES, errorCode: 'HISTORY_LIMIT_REACHED' };

async function assertCarOwned(db, { ownerId, carId }) {
  await getOwnedRecord(db, { table: 'cars', ownerId, id: carId });
}

function assertDateNotInFuture(date, now) {
  if (date > getChinaDate(now)) throw new ApiError('HISTORY_DATE_IN_FUTURE', { field: 'date' });
}

function runCarTransaction(db, ids, callback) {
  return runOwnerTransaction(db, ids.ownerId, async (transaction) => {
    await assertCarOwned(transaction, ids);
    return callback(transaction);
  });
}

function selectHistory(db, carId) {
  return db.selectFrom('carHistory').selectAll().where('carId', '=', carId);
}

function getEntry(db, { carId, entryId }) {
  return selectHistory(db, carId)
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function updateOwnerEntry(transaction, entry, changes) {
  await transaction
    .updateTable('carOwnerEntries')
    .set(changes)
    .where('id', '=', entry.id)
    .execute();
}

async function annotateOrder(transaction, entry, changes) {
  const { isService, mileageKm, mileageRecordedAt, ...orderFields } = changes;
  const [field] = Object.keys(orderFields);
  if (field) throw new ApiError('HISTORY_ENTRY_FROM_ORDER', { field });

  await transaction
    .insertInto('carOrderAnnotations')
    .values({ ...changes, orderId: entry.orderId, carId: entry.carId })
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet(changes))
    .execute();
}

/** Here and below, `ids` is `{ ownerId, carId, entryId? }`. */
export async function listHistory({ db }, ids, pageQuery) {
  await assertCarOwned(db, ids);
  return fetchPage(selectHistory(db, ids.carId), pageQuery, { sortColumn: 'occurredAt' });
}

export function createHistoryEntry({ db, clock }, ids, fields) {
  const { carId } = ids;
  return runCarTransaction(db, ids, async (transaction) => {
    const now = clock.now();
    const date = fields.date ?? getChinaDate(now);
    assertDateNotInFuture(date, now);
    const entriesQuery = transaction.selectFrom('carOwnerEntries').where('carId', '=', carId);
    await assertBelowLimit(entriesQuery, ENTRY_LIMIT);

    const { id } = await transaction
      .insertInto('carOwnerEntries')
      .values({ ...fields, carId, date, mileageRecordedAt: now, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return getEntry(transaction, { carId, entryId: id });
  });
}

export function updateHistoryEntry({ db, clock }, ids, fields) {
  return runCarTransaction(db, ids, async (transaction) => {
    const entry = await getEntry(transaction, ids);
    // An unchanged mileage keeps its time, so it cannot override a later update by the owner.
    const changedFields = findChangedFields(entry, fields);
    if (changedFields.length === 0) return entry;

    const changes = Object.fromEntries(changedFields.map((field) => [field, fields[field]]));
    if ('date' in changes) assertDateNotInFuture(changes.date, clock.now());
    if ('mileageKm' in changes) changes.mileageRecordedAt = clock.now();

    const saveChanges = entry.source === 'order' ? annotateOrder : updateOwnerEntry;
    await saveChanges(transaction, entry, changes);
    return getEntry(transaction, ids);
  });
}

export function deleteHistoryEntry({ db }, ids) {
  return runCarTransaction(db, ids, async (transaction) => {
    const entry = await getEntry(transaction, ids);
    if (entry.source === 'order') throw new ApiError('HISTORY_ENTRY_FROM_ORDER');
    await transaction.deleteFrom('carOwnerEntries').where('id', '=', entry.id).execute();
  });
}
