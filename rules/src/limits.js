/** Maximum text lengths, in grapheme clusters. */
export const TEXT_LIMITS = {
  name: 80,
  note: 200,
  comment: 300,
  description: 2000,
  newsBody: 20_000,
};

export const MAX_PRICE_CENTS = 100_000_000;
export const MAX_STOCK = 999_999;
export const MAX_MILEAGE_KM = 2_000_000;
export const MAX_ORDER_QTY = 5;

export const MAX_CARS = 50;
export const MAX_CAR_HISTORY_ENTRIES = 1000;
export const MAX_ADDRESSES = 50;
export const MAX_FAVORITES = 1000;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_JSON_BODY_BYTES = 256 * 1024;

export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
