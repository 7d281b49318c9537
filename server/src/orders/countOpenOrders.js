import { OPEN_ORDER_STATUSES } from '@milepost/rules/orderStates';

/** Returns `{ Pending, Accepted }` for `owner`, which is `{ userId }` or `{ shopId }`. */
export async function countOpenOrders(db, owner) {
  const rows = await db
    .selectFrom('orders')
    .select((eb) => ['status', eb.fn.countAll().as('orderCount')])
    .where((eb) => eb.and(owner))
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .groupBy('status')
    .execute();
  const counts = { Pending: 0, Accepted: 0 };
  for (const { status, orderCount } of rows) counts[status] = orderCount;
  return counts;
}
