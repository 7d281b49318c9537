import { addDaysToDate, createChinaInstant, getChinaDate } from '@milepost/rules/chinaTime';
import { sql } from 'kysely';

export const DAY_COUNT_BY_PERIOD = { today: 1, '7d': 7, '30d': 30 };
const TOP_PRODUCT_COUNT = 5;

function convertToChinaDate(column) {
  return sql`(${sql.ref(column)} at time zone 'Asia/Shanghai')::date`;
}

/** Selects the shop's orders whose timestamp `column` falls on one of the consecutive `dates`. */
function selectOrders(db, { shopId, dates }, column) {
  return db
    .selectFrom('orders')
    .where('orders.shopId', '=', shopId)
    .where(column, '>=', createChinaInstant(dates[0]))
    .where(column, '<', createChinaInstant(addDaysToDate(dates.at(-1), 1)));
}

function selectCompletedOrders(db, scope) {
  return selectOrders(db, scope, 'completedAt').where('orders.status', '=', 'Completed');
}

function countCreatedByDay(db, scope) {
  return selectOrders(db, scope, 'createdAt')
    .select(({ fn }) => [
      convertToChinaDate('createdAt').as('date'),
      fn.countAll().as('orderCount'),
    ])
    .groupBy('date')
    .execute();
}

function sumCompletedByDay(db, scope) {
  return selectCompletedOrders(db, scope)
    .select(({ fn }) => [
      convertToChinaDate('completedAt').as('date'),
      fn.countAll().as('completedCount'),
      fn.sum('totalCents').as('revenueCents'),
    ])
    .groupBy('date')
    .execute();
}

function findTopProducts(db, scope) {
  // A join would let the planner start from the products and read all of their past orders.
  const title = sql`(select title from products where products.id = orders.product_id)`;
  return selectCompletedOrders(db, scope)
    .where('productId', 'is not', null)
    .select(({ fn }) => [
      'productId',
      title.as('title'),
      fn.sum('qty').as('qty'),
      fn.sum('totalCents').as('revenueCents'),
    ])
    .groupBy('productId')
    .orderBy('qty', 'desc')
    .orderBy('revenueCents', 'desc')
    .orderBy('productId')
    .limit(TOP_PRODUCT_COUNT)
    .execute();
}

function listPeriodDates(period, today) {
  const dayCount = DAY_COUNT_BY_PERIOD[period];
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(today, index + 1 - dayCount));
}

export async function getDashboard({ db, clock }, shopId, period) {
  const scope = { shopId, dates: listPeriodDates(period, getChinaDate(clock.now())) };
  const [createdRows, completedRows, topProducts] = await Promise.all([
    countCreatedByDay(db, scope),
    sumCompletedByDay(db, scope),
    findTopProducts(db, scope),
  ]);

  const days = scope.dates.map((date) => ({
    date,
    orderCount: 0,
    completedCount: 0,
    revenueCents: 0,
    ...createdRows.find((row) => row.date === date),
    ...completedRows.find((row) => row.date === date),
  }));
  const sumDays = (field) => days.reduce((sum, day) => sum + day[field], 0);
  return {
    orderCount: sumDays('orderCount'),
    completedCount: sumDays('completedCount'),
    revenueCents: sumDays('revenueCents'),
    days,
    topProducts,
  };
}
