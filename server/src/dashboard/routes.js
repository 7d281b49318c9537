import { z } from 'zod';
import { requireShopId } from '../http/accessControl.js';
import { dashboardResponse } from './responses.js';
import { DAY_COUNT_BY_PERIOD, getDashboard } from './statistics.js';

const periodSchema = z.enum(Object.keys(DAY_COUNT_BY_PERIOD)).default('today');

export function registerDashboardRoutes(api, context) {
  api.get('/merchant/dashboard', {
    config: { access: 'merchant' },
    schema: {
      summary: 'Read your shop’s order statistics for a period that ends today',
      tags: ['Merchant shop'],
      querystring: z.object({ period: periodSchema }),
      response: { 200: dashboardResponse },
    },
    handler: ({ actor, query }) => getDashboard(context, requireShopId(actor), query.period),
  });
}
