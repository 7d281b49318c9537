import { sql } from 'kysely';
import { lockUser } from '../database/lockUser.js';
import { ApiError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';
import { getCustomerOrder } from '../orders/customerOrders.js';
import { getPublicShop } from '../shops/publicShops.js';

function selectReviews(db) {
  return db
    .selectFrom('reviews')
    .select(['id', 'shopId', 'stars', 'comment', 'createdAt'])
    .select([
      sql`(select item ->> 'title' from orders where id = reviews.order_id)`.as('itemTitle'),
      sql`(select right(phone, 2) from users where id = reviews.user_id)`.as('phoneSuffix'),
    ]);
}

export function createReview({ db, clock }, { orderId, userId }, { stars, comment }) {
  return db.transaction().execute(async (transaction) => {
    // Under this lock, a concurrent review of the same order is visible to the next statement.
    await lockUser(transaction, userId);
    const order = await getCustomerOrder({ db: transaction }, { id: orderId, userId });
    if (order.status !== 'Completed') throw new ApiError('REVIEW_ORDER_NOT_COMPLETED');
    if (order.review) throw new ApiError('REVIEW_ALREADY_EXISTS');

    const { id } = await transaction
      .insertInto('reviews')
      .values({ orderId, shopId: order.shopId, userId, stars, comment, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('shops')
      .set((eb) => ({
        ratingSum: eb('ratingSum', '+', stars),
        ratingCount: eb('ratingCount', '+', 1),
      }))
      .where('id', '=', order.shopId)
      .execute();
    return selectReviews(transaction).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

export function listShopReviews({ db }, shopId, { stars, ...page }) {
  let query = selectReviews(db).where('shopId', '=', shopId);
  if (stars) query = query.where('stars', '=', stars);
  return fetchPage(query, page);
}

/** Lists reviews for a customer, to whom only an Approved shop is visible. */
export async function listPublicShopReviews(context, shopId, filters) {
  await getPublicShop(context, shopId);
  return listShopReviews(context, shopId, filters);
}
