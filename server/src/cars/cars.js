import { MAX_CARS } from '@milepost/rules/limits';
import { isUniqueViolation } from '../database/databaseErrors.js';
import {
  deleteOwnedRecord,
  getOwnedRecord,
  insertOwnedRecord,
  listOwnedRecords,
  runOwnerTransaction,
  updateOwnedRecord,
} from '../database/ownedRecords.js';
import { ApiError } from '../http/ApiError.js';
import { addDerivedFields, listCarEvents } from './derivedFields.js';
import { deriveMileage } from './mileage.js';
import { buildReminderColumns } from './reminderColumns.js';

const table = 'cars';
const limit = { max: MAX_CARS, errorCode: 'CAR_LIMIT_REACHED' };

function rethrowSaveError(error) {
  if (!isUniqueViolation(error, 'cars_unique_plate')) throw error;
  throw new ApiError('PLATE_ALREADY_SAVED', { field: 'plate' });
}

async function buildCarResponse(db, record, now) {
  const [car] = await addDerivedFields(db, [record], now);
  return car;
}

async function recordMileageUpdate(transaction, { carId, mileageKm, recordedAt }) {
  if (mileageKm === undefined) return;
  // A form that resends the displayed mileage must not turn an entry's typo into an owner's update.
  if (mileageKm === deriveMileage(await listCarEvents(transaction, [carId]))) return;
  await transaction
    .insertInto('carMileageUpdates')
    .values({ carId, mileageKm, recordedAt })
    .execute();
}

export async function listCars({ db, clock }, ownerId, pageQuery) {
  const page = await listOwnedRecords(db, { table, ownerId }, pageQuery);
  return { ...page, items: await addDerivedFields(db, page.items, clock.now()) };
}

export async function getCar({ db, clock }, ownerId, id) {
  return buildCarResponse(db, await getOwnedRecord(db, { table, ownerId, id }), clock.now());
}

export function createCar({ db, clock }, ownerId, { mileageKm, ...fields }) {
  return runOwnerTransaction(db, ownerId, async (transaction) => {
    const now = clock.now();
    const values = { ...fields, ...buildReminderColumns({}, fields, now), createdAt: now };
    const record = await insertOwnedRecord(transaction, { table, ownerId, limit }, values);
    await recordMileageUpdate(transaction, { carId: record.id, mileageKm, recordedAt: now });
    return buildCarResponse(transaction, record, now);
  }).catch(rethrowSaveError);
}

export function updateCar({ db, clock }, ownerId, id, { mileageKm, ...fields }) {
  return runOwnerTransaction(db, ownerId, async (transaction) => {
    const now = clock.now();
    const record = await getOwnedRecord(transaction, { table, ownerId, id });
    const changes = { ...fields, ...buildReminderColumns(record, fields, now) };
    const updatedRecord = await updateOwnedRecord(transaction, { table, record }, changes);
    await recordMileageUpdate(transaction, { carId: id, mileageKm, recordedAt: now });
    return buildCarResponse(transaction, updatedRecord, now);
  }).catch(rethrowSaveError);
}

export function deleteCar({ db }, ownerId, id) {
  return runOwnerTransaction(db, ownerId, (transaction) =>
    deleteOwnedRecord(transaction, { table, ownerId, id }),
  );
}
