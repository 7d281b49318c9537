import { MAX_ADDRESSES } from '@milepost/rules/limits';
import {
  deleteOwnedRecord,
  getOwnedRecord,
  insertOwnedRecord,
  listOwnedRecords,
  runOwnerTransaction,
  updateOwnedRecord,
} from '../database/ownedRecords.js';

const table = 'addresses';
const limit = { max: MAX_ADDRESSES, errorCode: 'ADDRESS_LIMIT_REACHED' };

export function listAddresses({ db }, ownerId, pageQuery) {
  return listOwnedRecords(db, { table, ownerId }, pageQuery);
}

export function getAddress({ db }, ownerId, id) {
  return getOwnedRecord(db, { table, ownerId, id });
}

export function createAddress({ db, clock }, ownerId, address) {
  return runOwnerTransaction(db, ownerId, (transaction) => {
    const values = { ...address, createdAt: clock.now() };
    return insertOwnedRecord(transaction, { table, ownerId, limit }, values);
  });
}

export function updateAddress({ db }, ownerId, id, changes) {
  return runOwnerTransaction(db, ownerId, async (transaction) => {
    const record = await getOwnedRecord(transaction, { table, ownerId, id });
    return updateOwnedRecord(transaction, { table, record }, changes);
  });
}

export function deleteAddress({ db }, ownerId, id) {
  return runOwnerTransaction(db, ownerId, (transaction) =>
    deleteOwnedRecord(transaction, { table, ownerId, id }),
  );
}
