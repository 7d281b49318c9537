import { SHOP_CATEGORIES, SHOP_STATUSES } from '@milepost/rules/enums';
import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

/** What an offer row needs of its shop. */
export const shopSummaryResponse = z.object({
  id: z.string(),
  name: z.string(),
  cityCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});

/** An approved shop as customers see it. */
export const publicShopResponse = shopSummaryResponse.extend({
  category: z.enum(SHOP_CATEGORIES),
  address: z.string(),
  hours: z.string(),
  phone: z.string(),
  photoKeys: z.array(z.string()),
});

export const cityShopsResponse = z.object({
  items: z.array(publicShopResponse.extend({ acceptsParcels: z.boolean() })),
  nextCursor: z.null(),
});

export const citiesResponse = z.object({
  items: z.array(z.object({ cityCode: z.string(), shopCount: z.int() })),
  nextCursor: z.null(),
});

/** A shop as its owner sees it. */
export const merchantShopResponse = publicShopResponse.extend({
  ownerId: z.string(),
  licenceNo: z.string(),
  licencePhotoKey: z.string(),
  status: z.enum(SHOP_STATUSES),
  rejectReason: z.string().nullable(),
  version: z.int().describe('Increases with each edit and each decision'),
  submittedAt: timestampSchema,
  createdAt: timestampSchema,
});

export const adminShopResponse = merchantShopResponse.extend({
  ownerPhone: z.string(),
  licenceFlags: z.object({
    hasInvalidCheckDigit: z.boolean(),
    isDuplicate: z.boolean().describe('Another shop has the same licence number'),
  }),
});

const shopDecisionResponse = z.object({
  id: z.string(),
  status: z.enum(['Approved', 'Rejected']),
  reason: z.string().nullable(),
  shopVersion: z.int(),
  administratorUsername: z.string(),
  decidedAt: timestampSchema,
});

export const adminShopDetailResponse = adminShopResponse.extend({
  decisions: z.array(shopDecisionResponse).describe('Newest first'),
});
