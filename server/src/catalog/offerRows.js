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

/** Converts a row with PRODUCT_OFFER_COLUMNS to the input of `offerResponse`. */
export function buildProductOffer({ imageKeys, stock, ...product }) {
  return {
    ...product,
    offerType: 'product',
    imageKey: imageKeys[0] ?? null,
    lowStock: stock <= LOW_STOCK_THRESHOLD ? stock : null,
  };
}

/** Converts a row with COUPON_OFFER_COLUMNS to the input of `offerResponse`. */
export function buildCouponOffer(coupon) {
  return { ...coupon, offerType: 'coupon' };
}
