import { PRODUCT_KINDS } from '@milepost/rules/enums';
import { NEWS_STATUSES } from '@milepost/rules/schemas/news';
import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

const linkResponse = z.object({
  type: z.enum(['product', 'coupon', 'category']),
  id: z.string().optional().describe('For a product or a coupon'),
  kind: z.enum(PRODUCT_KINDS).optional().describe('For a category'),
});

export const newsResponse = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  coverKey: z.string().nullable(),
  link: linkResponse.nullable(),
  publishedAt: timestampSchema,
});

export const adminNewsResponse = newsResponse.extend({
  status: z.enum(NEWS_STATUSES),
  linkTitle: z.string().optional().describe('The linked offer’s title, when one item is read'),
  withdrawnAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
