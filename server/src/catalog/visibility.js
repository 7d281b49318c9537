// SQL conditions on the `products` and `coupons` tables. Customers see an item only if its shop
// also meets `isShopVisible`. `today` is a China date.
import { sql } from 'kysely';

/** A sold-out product stays listed. */
export function isProductListed() {
  return sql`products.status = 'Published'`;
}

/** A condition on `shops`: a listed mailing product makes a shop a parcel pickup point. */
export function hasMailingProduct() {
  return sql`exists (
    select from products
    where products.shop_id = shops.id and products.kind = 'mailing' and ${isProductListed()}
  )`;
}

/** A coupon that has run out keeps its own page until it ends. */
export function isCouponVisible(today) {
  return sql`(coupons.status = 'Published' and coupons.valid_to >= ${today})`;
}

export function isCouponListed(today) {
  return sql`(${isCouponVisible(today)} and coupons.claimed_qty < coupons.total_qty)`;
}
