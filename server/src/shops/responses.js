import { SHOP_CATEGORIES } from '@milepost/rules/enums';
import { z } from 'zod';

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
