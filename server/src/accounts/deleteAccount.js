import { DAY_MS } from '@milepost/rules/chinaTime';
import { OPEN_ORDER_STATUSES } from '@milepost/rules/orderStates';
import { sql } from 'kysely';
import { getTimeBefore } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { deleteLicenceFiles } from '../media/photos.js';
import { releaseOrder } from '../orders/transitions.js';
import { eraseCustomerRecords, eraseShop, eraseUser } from './erasure.js';
import { confirmCurrentPassword } from './passwordChanges.js';

// An order that has been open this long is abandoned, and no longer prevents deletion.
const ABANDONED_ORDER_AGE_MS = 30 * DAY_MS;

function selectAccountOrders(transaction, { userId, shopId }) {
  return transaction
    .selectFrom('orders')
    .select(['id', 'userId'])
    .where((eb) => eb.or([eb('userId', '=', userId), eb('shopId', '=', shopId)]));
}

async function releaseAbandonedOrders(transaction, actor, now) {
  const orders = await selectAccountOrders(transaction, actor)
    .where('status', '=', 'Pending')
    .orderBy('productId')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id, userId } of orders) {
    const transitionName = userId === actor.userId ? 'cancel' : 'reject';
    await releaseOrder(transaction, { id }, { transitionName, reason: null, now });
  }
}

/** A customer and a shop share orders, which concurrent deletions would lock in opposite order. */
async function lockAccountDeletions(transaction) {
  await sql`select pg_advisory_xact_lock('users'::regclass::bigint)`.execute(transaction);
}

/** FOR UPDATE, unlike the lock of `lockUser`, also waits for orders that are being placed. */
async function lockUserExclusively(transaction, userId) {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}

async function assertNoRecentOpenOrder(transaction, actor, cutoffTime) {
  const order = await selectAccountOrders(transaction, actor)
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .where('createdAt', '>', cutoffTime)
    .limit(1)
    .executeTakeFirst();
  if (!order) return;
  const isCustomerOrder = order.userId === actor.userId;
  throw new ApiError(isCustomerOrder ? 'ACCOUNT_HAS_OPEN_ORDERS' : 'ACCOUNT_HAS_OPEN_SHOP_ORDERS');
}

/** Erases the personal details of `actor`. Orders and ratings remain as anonymous records. */
export async function deleteAccount(context, actor, { password, ipAddress }) {
  const { db, clock } = context;
  await confirmCurrentPassword(db, actor, { password, ipAddress, field: 'password' });
  const now = clock.now();
  const cutoffTime = getTimeBefore(clock, ABANDONED_ORDER_AGE_MS);

  await db.transaction().execute(async (transaction) => {
    await lockAccountDeletions(transaction);
    await lockUserExclusively(transaction, actor.userId);
    await assertNoRecentOpenOrder(transaction, actor, cutoffTime);
    await releaseAbandonedOrders(transaction, actor, now);

    await eraseCustomerRecords(transaction, actor.userId);
    await eraseShop(transaction, actor.userId, now);
    await eraseUser(transaction, actor, now);
  });
  await deleteLicenceFiles(context, actor.userId);
}
