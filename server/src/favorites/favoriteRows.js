import { getChinaDate } from '@milepost/rules/chinaTime';
import { sql } from 'kysely';
import {
  buildCouponOffer,
  buildProductOffer,
  COUPON_OFFER_COLUMNS,
  PRODUCT_OFFER_COLUMNS,
} from '../catalog/offerRows.js';
import { isCouponVisible, isProductListed } from '../catalog/visibility.js';
import { buildJsonRow } from '../database/jsonColumns.js';
import { PUBLIC_SHOP_COLUMNS } from '../shops/publicShops.js';
import { buildReviewedShopName, isShopVisible } from '../shops/visibility.js';

const COUPON_COLUMNS = [...COUPON_OFFER_COLUMNS, 'claimedQty', 'totalQty'];
const REDACTED_SHOP_DETAILS = { address: '', hours: '', phone: '', photoKeys: [] };

function matchTarget(targetType, table) {
  return (join) => join.onRef(`${table}.id`, '=', 'targetId').on('targetType', '=', targetType);
}

/** Joins the offer, if any, and the shop that each row's `targetType` and `targetId` refer to. */
export function joinTarget(query) {
  const shopId = sql`case target_type
    when 'shop' then target_id
    else coalesce(products.shop_id, coupons.shop_id)
  end`;
  return query
    .leftJoin('products', matchTarget('product', 'products'))
    .leftJoin('coupons', matchTarget('coupon', 'coupons'))
    .innerJoin('shops', (join) => join.on('shops.id', '=', shopId));
}

/** An SQL condition on the tables of `joinTarget`. */
export function isTargetAvailable(now) {
  return sql`(${isShopVisible()} and case target_type
    when 'product' then ${isProductListed()}
    when 'coupon' then ${isCouponVisible(getChinaDate(now))}
    else true
  end)`;
}

export function joinUserFavorites(db, userId) {
  return joinTarget(db.selectFrom('favorites')).where('favorites.userId', '=', userId);
}

export function selectFavoriteRows(db, userId, now) {
  return joinUserFavorites(db, userId)
    .selectAll('favorites')
    .select([
      isTargetAvailable(now).as('available'),
      isShopVisible().as('isShopApproved'),
      buildJsonRow('products', PRODUCT_OFFER_COLUMNS).as('product'),
      buildJsonRow('coupons', COUPON_COLUMNS).as('coupon'),
      buildJsonRow('shops', PUBLIC_SHOP_COLUMNS, { name: buildReviewedShopName() }).as('shop'),
    ]);
}

function buildOffer({ targetType, product, coupon }) {
  if (targetType === 'shop') return null;
  if (targetType === 'product') return buildProductOffer(product);
  return { ...buildCouponOffer(coupon), lowStock: coupon.claimedQty < coupon.totalQty ? null : 0 };
}

/** Converts a row of `selectFavoriteRows` to the input of `favoriteResponse`. */
export function buildFavorite(row) {
  const shop = row.isShopApproved ? row.shop : { ...row.shop, ...REDACTED_SHOP_DETAILS };
  return { ...row, offer: buildOffer(row), shop };
}
