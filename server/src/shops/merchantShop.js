import { findNearbyCityCodes } from '@milepost/rules/cityDetection';
import { requiresResubmission, shopSchema } from '@milepost/rules/schemas/shop';
import { lockUser } from '../database/lockUser.js';
import { ApiError } from '../http/ApiError.js';
import { assertValidAfterChanges, findChangedFields } from '../http/patches.js';
import { assertMediaOwned } from '../media/mediaOwnership.js';

function createNotRegisteredError() {
  return new ApiError('SHOP_NOT_REGISTERED');
}

function selectOwnShop(db, ownerId) {
  return db
    .selectFrom('shops')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null);
}

function findListedCityCodes({ cityCode, lat, lng }) {
  return [...new Set([cityCode, ...findNearbyCityCodes({ lat, lng })])];
}

async function assertPhotosOwned(db, ownerId, { licencePhotoKey, photoKeys }) {
  if (licencePhotoKey) {
    const keys = [licencePhotoKey];
    await assertMediaOwned(db, { ownerId, keys, purpose: 'licence', field: 'licencePhotoKey' });
  }
  if (photoKeys) {
    await assertMediaOwned(db, { ownerId, keys: photoKeys, purpose: 'photo', field: 'photoKeys' });
  }
}

export function getMerchantShop({ db }, ownerId) {
  return selectOwnShop(db, ownerId).executeTakeFirstOrThrow(createNotRegisteredError);
}

export function registerShop({ db, clock }, ownerId, fields) {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    await assertPhotosOwned(transaction, ownerId, fields);
    const now = clock.now();
    const listedCityCodes = findListedCityCodes(fields);
    return transaction
      .insertInto('shops')
      .values({ ...fields, ownerId, listedCityCodes, submittedAt: now, createdAt: now })
      .onConflict((conflict) => conflict.column('ownerId').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('SHOP_ALREADY_REGISTERED'));
  });
}

export function updateShop({ db, clock }, ownerId, changes) {
  return db.transaction().execute(async (transaction) => {
    const shop = await selectOwnShop(transaction, ownerId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotRegisteredError);
    const changedFields = findChangedFields(shop, changes);
    const isResubmission = requiresResubmission(shop, changedFields);
    if (changedFields.length === 0 && !isResubmission) return shop;

    assertValidAfterChanges(shopSchema, shop, changes);
    await assertPhotosOwned(transaction, ownerId, changes);
    return transaction
      .updateTable('shops')
      .set({
        ...changes,
        ...(isResubmission && {
          status: 'Submitted',
          rejectReason: null,
          submittedAt: clock.now(),
        }),
        listedCityCodes: findListedCityCodes({ ...shop, ...changes }),
        version: shop.version + 1,
      })
      .where('id', '=', shop.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
