import { CATALOG_STATUSES, COUPON_TYPES, FULFILMENTS, PRODUCT_KINDS } from '@milepost/rules/enums';
import { z } from 'zod';
import { chinaDateSchema, timestampSchema } from '../http/commonSchemas.js';
import { publicShopResponse, shopSummaryResponse } from '../shops/responses.js';

const catalogItemResponse = z.object({
  id: z.string(),
  shopId: z.string(),
  title: z.string(),
  status: z.enum(CATALOG_STATUSES),
  publishedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const productResponse = catalogItemResponse.extend({
  kind: z.enum(PRODUCT_KINDS),
  fulfilment: z.enum(FULFILMENTS),
  description: z.string().nullable(),
  priceCents: z.int(),
  stock: z.int(),
  imageKeys: z.array(z.string()),
});

export const couponResponse = catalogItemResponse.extend({
  type: z.enum(COUPON_TYPES),
  value: z.int(),
  minSpendCents: z.int(),
  totalQty: z.int(),
  claimedQty: z.int(),
  perUserLimit: z.int(),
  validFrom: chinaDateSchema,
  validTo: chinaDateSchema,
});

const claimableCouponResponse = couponResponse.extend({
  myClaimCount: z.int().describe('How many of this coupon the caller has claimed'),
});

export const productDetailResponse = productResponse.extend({
  shop: publicShopResponse,
  coupons: z.array(claimableCouponResponse).describe('The shop’s listed coupons'),
});

export const couponDetailResponse = claimableCouponResponse.extend({ shop: publicShopResponse });

/** A list row. A product has the fields from `kind` to `lowStock`; a coupon has the rest. */
export const offerResponse = z.object({
  offerType: z.enum(['product', 'coupon']),
  id: z.string(),
  shopId: z.string(),
  title: z.string(),
  kind: z.enum(PRODUCT_KINDS).optional(),
  priceCents: z.int().optional(),
  imageKey: z.string().nullish(),
  lowStock: z.int().nullish().describe('The stock when it is 5 or less; 0 is sold out'),
  type: z.enum(COUPON_TYPES).optional(),
  value: z.int().optional(),
  minSpendCents: z.int().optional(),
  validFrom: chinaDateSchema.optional(),
  validTo: chinaDateSchema.optional(),
});

export const offerListResponse = z.object({
  items: z.array(offerResponse).describe('Newest first'),
  shops: z.array(shopSummaryResponse),
  nextCursor: z.null(),
});
