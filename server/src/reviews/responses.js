import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

export const reviewResponse = z.object({
  id: z.string(),
  shopId: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
  itemTitle: z.string().nullable().describe('Null for a mailing order'),
  phoneSuffix: z.string().nullable().describe('The last two digits; null for a deleted account'),
  createdAt: timestampSchema,
});
