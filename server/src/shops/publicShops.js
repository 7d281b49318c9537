import { hasMailingProduct } from '../catalog/visibility.js';
import { createNotFoundError } from '../http/ApiError.js';
import { publicShopResponse } from './responses.js';
import { isShopListedIn, isShopVisible } from './visibility.js';

export const PUBLIC_SHOP_COLUMNS = Object.keys(publicShopResponse.shape);

function selectPublicShops(db) {
  return db.selectFrom('shops').select(PUBLIC_SHOP_COLUMNS);
}

export function getPublicShop({ db }, shopId) {
  return selectPublicShops(db)
    .where('id', '=', shopId)
    .where(isShopVisible())
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function listCityShops({ db }, cityCode) {
  const items = await selectPublicShops(db)
    .select(hasMailingProduct().as('acceptsParcels'))
    .where(isShopListedIn(cityCode))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return { items, nextCursor: null };
}

export async function listCitiesWithShops({ db }) {
  const items = await db
    .selectFrom('shops')
    .select(({ fn }) => ['cityCode', fn.countAll().as('shopCount')])
    .where(isShopVisible())
    .groupBy('cityCode')
    .orderBy('shopCount', 'desc')
    .orderBy('cityCode')
    .execute();
  return { items, nextCursor: null };
}
