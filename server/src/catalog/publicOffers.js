import { getChinaDate } from '@milepost/rules/chinaTime';
import { filterOffersByKind } from '@milepost/rules/offerFilters';
import { sql } from 'kysely';
import { buildJsonRow } from '../database/jsonColumns.js';
import { createPlaceholder, definePreparedQuery } from '../database/preparedStatements.js';
import { createNotFoundError } from '../http/ApiError.js';
import { PUBLIC_SHOP_COLUMNS } from '../shops/publicShops.js';
import { shopSummaryResponse } from '../shops/responses.js';
import { isShopListedIn, isShopVisible } from '../shops/visibility.js';
import {
  buildCouponOffer,
  buildProductOffer,
  COUPON_OFFER_COLUMNS,
  PRODUCT_OFFER_COLUMNS,
} from './offerRows.js';
import { couponResponse, productResponse } from './responses.js';
import { isCouponListed, isCouponVisible, isProductListed } from './visibility.js';

const SHOP_SUMMARY_COLUMNS = Object.keys(shopSummaryResponse.shape);
const ITEM_COLUMNS = {
  products: Object.keys(productResponse.shape),
  coupons: Object.keys(couponResponse.shape),
};

/** Builds a JSON array of `jsonRow` for the outer shop's rows in `table` that meet `condition`. */
function aggregateShopItems(table, jsonRow, condition) {
  return sql`(
    select coalesce(json_agg(${jsonRow} order by published_at desc, id), '[]')
    from ${sql.table(table)}
    where shop_id = shops.id and ${condition}
  )`;
}

/** With a `kind`, the products of other kinds are not read. */
function selectShopsWithOffers({ db, clock }, kind) {
  const today = getChinaDate(clock.now());
  const isProductSelected = kind ? sql`${isProductListed()} and kind = ${kind}` : isProductListed();
  const productRow = buildJsonRow('products', PRODUCT_OFFER_COLUMNS);
  const couponRow = buildJsonRow('coupons', COUPON_OFFER_COLUMNS);
  return db
    .selectFrom('shops')
    .select(buildJsonRow('shops', SHOP_SUMMARY_COLUMNS).as('shop'))
    .select(aggregateShopItems('products', productRow, isProductSelected).as('products'))
    .select(aggregateShopItems('coupons', couponRow, isCouponListed(today)).as('coupons'))
    .orderBy('shops.id');
}

function attachPublicationTime(rows, buildOffer) {
  return rows.map((row) => ({
    offer: buildOffer(row),
    publishedAtMs: Date.parse(row.publishedAt),
  }));
}

function buildOfferList(shopRows, kind) {
  // The sort is stable and the query's order is total, so every server builds identical bytes.
  const offers = shopRows
    .flatMap(({ products, coupons }) => [
      ...attachPublicationTime(products, buildProductOffer),
      ...attachPublicationTime(coupons, buildCouponOffer),
    ])
    .sort((a, b) => b.publishedAtMs - a.publishedAtMs)
    .map(({ offer }) => offer);
  const items = filterOffersByKind(offers, kind);
  const shopIds = new Set(items.map((offer) => offer.shopId));
  const shops = shopRows.map(({ shop }) => shop).filter((shop) => shopIds.has(shop.id));
  return { items, shops, nextCursor: null };
}

export async function listCityOffers(context, cityCode, kind) {
  const shopRows = await selectShopsWithOffers(context, kind)
    .where(isShopListedIn(cityCode))
    .execute();
  return buildOfferList(shopRows, kind);
}

export async function listShopOffers(context, shopId) {
  const shopRow = await selectShopsWithOffers(context)
    .where('shops.id', '=', shopId)
    .where(isShopVisible())
    .executeTakeFirstOrThrow(createNotFoundError);
  return buildOfferList([shopRow]);
}

function selectItemWithShop(db, table) {
  return db
    .selectFrom(table)
    .innerJoin('shops', 'shops.id', `${table}.shopId`)
    .select(ITEM_COLUMNS[table].map((column) => `${table}.${column}`))
    .select(buildJsonRow('shops', PUBLIC_SHOP_COLUMNS).as('shop'))
    .where(`${table}.id`, '=', createPlaceholder('itemId'))
    .where(isShopVisible());
}

const MY_CLAIM_COUNT = sql`(
  select count(*) from user_coupons
  where coupon_id = coupons.id and user_id = ${createPlaceholder('userId')}
)`;

const selectProductDetail = definePreparedQuery('select_product_detail', (db) => {
  const couponRow = buildJsonRow('coupons', ITEM_COLUMNS.coupons, { myClaimCount: MY_CLAIM_COUNT });
  const isListed = isCouponListed(createPlaceholder('today'));
  return selectItemWithShop(db, 'products')
    .select(aggregateShopItems('coupons', couponRow, isListed).as('coupons'))
    .where(isProductListed());
});

const selectCouponDetail = definePreparedQuery('select_coupon_detail', (db) =>
  selectItemWithShop(db, 'coupons')
    .select(MY_CLAIM_COUNT.as('myClaimCount'))
    .where(isCouponVisible(createPlaceholder('today'))),
);

async function getItemDetail({ db, clock }, selectDetail, { userId, itemId }) {
  const [item] = await selectDetail(db, { userId, itemId, today: getChinaDate(clock.now()) });
  if (!item) throw createNotFoundError();
  return item;
}

// Inside JSON, PostgreSQL formats a timestamp in its own time zone; the API always uses UTC.
function parseTimestamps(coupon) {
  return {
    ...coupon,
    publishedAt: new Date(coupon.publishedAt),
    createdAt: new Date(coupon.createdAt),
    updatedAt: new Date(coupon.updatedAt),
  };
}

export async function getProductDetail(context, userId, productId) {
  const product = await getItemDetail(context, selectProductDetail, { userId, itemId: productId });
  return { ...product, coupons: product.coupons.map(parseTimestamps) };
}

export function getCouponDetail(context, userId, couponId) {
  return getItemDetail(context, selectCouponDetail, { userId, itemId: couponId });
}
