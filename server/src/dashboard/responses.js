import { z } from 'zod';
import { chinaDateSchema } from '../http/commonSchemas.js';

const totalsResponse = z.object({
  orderCount: z.int().describe('Orders of any status, by creation day'),
  completedCount: z.int().describe('By completion day'),
  revenueCents: z.int().describe('The totals of the completed orders'),
});

const topProductResponse = z.object({
  productId: z.string(),
  title: z.string(),
  qty: z.int(),
  revenueCents: z.int(),
});

export const dashboardResponse = totalsResponse.extend({
  days: z
    .array(totalsResponse.extend({ date: chinaDateSchema }))
    .describe('Every China day of the period, oldest first'),
  topProducts: z.array(topProductResponse).describe('At most 5, by completed units'),
});
