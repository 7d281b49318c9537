import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

export const addressResponse = z.object({
  id: z.string(),
  ownerId: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  regionCode: z.string(),
  region: z.string().describe('Province, city and district, in the language of the request'),
  detail: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isDefault: z.boolean(),
  createdAt: timestampSchema,
});
