// An order keeps its own copy of these records, which later edits and deletions leave unchanged.
import { buildJsonRow } from '../database/jsonColumns.js';
import { ApiError } from '../http/ApiError.js';
import { isShopVisible } from '../shops/visibility.js';

/** What a draft selects from `shops`. `shop` is the snapshot. */
export const SHOP_SELECTIONS = [
  'shops.ownerId as shopOwnerId',
  isShopVisible().as('isShopVisible'),
  buildJsonRow('shops', ['name', 'address', 'hours', 'phone']).as('shop'),
];

export function readCarSnapshot(db, { userId, carId }) {
  return db
    .selectFrom('cars')
    .select(['plate', 'brand', 'model'])
    .where('id', '=', carId)
    .where('ownerId', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('ORDER_CAR_NOT_FOUND', { field: 'carId' }));
}

/** `field` is the request field that holds `addressId`. */
export function readAddressSnapshot(db, { userId, addressId, field }) {
  return db
    .selectFrom('addresses')
    .select(['contactName', 'contactPhone', 'regionCode', 'detail'])
    .where('id', '=', addressId)
    .where('ownerId', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('ORDER_ADDRESS_NOT_FOUND', { field }));
}
