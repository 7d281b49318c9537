import { FAVORITE_TARGET_TYPES } from '@milepost/rules/enums';
import { z } from 'zod';
import { offerResponse } from '../catalog/responses.js';
import { timestampSchema } from '../http/commonSchemas.js';
import { definePage } from '../http/pagination.js';
import { publicShopResponse } from '../shops/responses.js';

/** Identifies a favorite's target, with the fields that undo its removal. */
const targetResponse = z.object({
  targetType: z.enum(FAVORITE_TARGET_TYPES),
  targetId: z.string(),
  savedPriceCents: z.int().nullable().describe('A product’s price when it was saved'),
  createdAt: timestampSchema,
});

export const favoriteIdsResponse = z.object({
  items: z.array(targetResponse),
  nextCursor: z.null(),
});

export const favoriteResponse = targetResponse.extend({
  id: z.string(),
  available: z.boolean(),
  offer: offerResponse.nullable(),
  shop: publicShopResponse.describe('A hidden shop has an empty address, hours, phone and photos'),
});

export const favoritePageResponse = definePage(favoriteResponse).extend({
  counts: z
    .object({ offers: z.int(), shops: z.int(), unavailable: z.int() })
    .describe('Counts all of the account’s favorites, whatever the group'),
});
