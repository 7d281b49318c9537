import { OPEN_ORDER_STATUSES, ORDER_STATUS_FILTERS } from '@milepost/rules/orderStates';
import { sql } from 'kysely';
import { createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';
import { countOpenOrders } from './countOpenOrders.js';
import { buildCustomerSearch } from './search.js';

const MAX_SUMMARY_OPEN_ORDERS = 200;
const MAX_SUMMARY_SHOP_UPDATES = 50;

const REVIEW_SELECTION = sql`(
  select json_build_object('stars', stars, 'comment', comment)
  from reviews where order_id = orders.id
)`.as('review');

export function selectCustomerOrders(db, userId) {
  return db.selectFrom('orders').selectAll().select(REVIEW_SELECTION).where('userId', '=', userId);
}

export function getCustomerOrder({ db }, { id, userId }) {
  return selectCustomerOrders(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function listCustomerOrders({ db }, userId, { status, q: searchText, ...page }) {
  let query = selectCustomerOrders(db, userId);
  if (status) query = query.where('status', 'in', ORDER_STATUS_FILTERS[status]);
  if (searchText) query = query.where(buildCustomerSearch(searchText));
  return fetchPage(query, page);
}

function listOpenOrders(db, userId) {
  return selectCustomerOrders(db, userId)
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_SUMMARY_OPEN_ORDERS)
    .execute();
}

/** Cancelling is the only change that a customer makes, so any other change is the shop's. */
function listShopUpdates(db, userId) {
  return db
    .selectFrom('orders')
    .select(['id', 'updatedAt'])
    .where('userId', '=', userId)
    .where('status', '<>', 'Cancelled')
    .whereRef('updatedAt', '>', 'createdAt')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_SUMMARY_SHOP_UPDATES)
    .execute();
}

function countByStatus(openOrders) {
  const counts = { Pending: 0, Accepted: 0 };
  for (const { status } of openOrders) counts[status] += 1;
  return counts;
}

export async function getCustomerSummary({ db }, userId) {
  const [openOrders, shopUpdates] = await Promise.all([
    listOpenOrders(db, userId),
    listShopUpdates(db, userId),
  ]);
  const isListComplete = openOrders.length < MAX_SUMMARY_OPEN_ORDERS;
  const counts = isListComplete ? countByStatus(openOrders) : await countOpenOrders(db, { userId });
  return { counts, openOrders, shopUpdates };
}
