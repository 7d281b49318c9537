import { ORDER_STATUS_FILTERS } from '@milepost/rules/orderStates';
import { createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';
import { countOpenOrders } from './countOpenOrders.js';
import { buildMerchantSearch } from './search.js';

function selectShopOrders(db, shopId) {
  return db.selectFrom('orders').where('shopId', '=', shopId);
}

export function getMerchantOrder({ db }, { id, shopId }) {
  return selectShopOrders(db, shopId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listMerchantOrders({ db }, shopId, { status, q: searchText, ...page }) {
  let query = selectShopOrders(db, shopId).selectAll();
  if (status) query = query.where('status', 'in', ORDER_STATUS_FILTERS[status]);
  if (searchText) query = query.where(buildMerchantSearch(searchText));
  return fetchPage(query, page, { direction: status === 'Pending' ? 'asc' : 'desc' });
}

function findNewestPendingOrder(db, shopId) {
  return selectShopOrders(db, shopId)
    .select(['id', 'createdAt'])
    .where('status', '=', 'Pending')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function getMerchantSummary({ db }, shopId) {
  const [counts, newestPending = null] = await Promise.all([
    countOpenOrders(db, { shopId }),
    findNewestPendingOrder(db, shopId),
  ]);
  return { counts, newestPending };
}
