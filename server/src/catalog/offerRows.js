const LOW_STOCK_THRESHOLD = 5;
const COMMON_COLUMNS = ['id', 'shopId', 'title', 'publishedAt'];

export const PRODUCT_OFFER_COLUMNS = [
  ...COMMON_COLUMNS,
  'kind',
  'priceCents',
  'imageKeys',
  'stock',
];

export const COUPON_OFFER_COLUMNS = [
  ...COMMON_COLUMNS,
  'type',
  'value',
  'minSpendCents',
  'validFrom',
  'validTo',
];

/** Converts a row with PRODUCT_OFFER_COLUMNS to exactly the fields of `offerResponse`. */
export function buildProductOffer({ id, shopId, title, kind, priceCents, imageKeys, stock }) {
  const imageKey = imageKeys[0] ?? null;
  const lowStock = stock <= LOW_STOCK_THRESHOLD ? stock : null;
  return { offerType: 'product', id, shopId, title, kind, priceCents, imageKey, lowStock };
}

/** Converts a row with COUPON_OFFER_COLUMNS to exactly the fields of `offerResponse`. */
export function buildCouponOffer(coupon) {
  const { id, shopId, title, type, value, minSpendCents, validFrom, validTo } = coupon;
  return { offerType: 'coupon', id, shopId, title, type, value, minSpendCents, validFrom, validTo };
}
