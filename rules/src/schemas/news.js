import { z } from 'zod';
import { PRODUCT_KINDS } from '../enums.js';
import { instantSchema } from '../fields/dates.js';
import { idSchema, mediaKeySchema } from '../fields/identifiers.js';
import { defineOptional } from '../fields/optional.js';
import { defineText } from '../fields/text.js';
import { TEXT_LIMITS } from '../limits.js';

export const NEWS_STATUSES = ['Scheduled', 'Published', 'Withdrawn'];

export const newsLinkSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['product', 'coupon']), id: idSchema }),
  z.object({ type: z.literal('category'), kind: z.enum(PRODUCT_KINDS) }),
]);

export const newsSchema = z.object({
  title: defineText(TEXT_LIMITS.name),
  body: defineText(TEXT_LIMITS.newsBody, { isMultiline: true }),
  coverKey: defineOptional(mediaKeySchema),
  publishedAt: defineOptional(instantSchema).describe('Null, or absent on create, means now'),
  link: defineOptional(newsLinkSchema),
});

export const newsUpdateSchema = newsSchema.partial();
