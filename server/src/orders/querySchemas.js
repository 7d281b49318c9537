import { defineOptional } from '@milepost/rules/fields/optional';
import { defineText } from '@milepost/rules/fields/text';
import { TEXT_LIMITS } from '@milepost/rules/limits';
import { ORDER_STATUS_FILTERS } from '@milepost/rules/orderStates';
import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination.js';

export const orderListQuerySchema = pageQuerySchema.extend({
  status: defineOptional(z.enum(Object.keys(ORDER_STATUS_FILTERS))).describe(
    'Open is Pending and Accepted; Cancelled includes Rejected',
  ),
  q: defineOptional(defineText(TEXT_LIMITS.name)),
});
