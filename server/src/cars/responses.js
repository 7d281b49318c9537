import { z } from 'zod';
import { chinaDateSchema, timestampSchema } from '../http/commonSchemas.js';

export const carResponse = z.object({
  id: z.string(),
  ownerId: z.string(),
  plate: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  year: z.int().nullable(),
  mileageKm: z.int().nullable().describe('The owner’s latest update, or a higher reading since'),
  isDefault: z.boolean(),
  insuranceEndDate: chinaDateSchema.nullable(),
  registrationMonth: z.string().nullable(),
  inspectionSetupDate: chinaDateSchema.nullable().describe('When registrationMonth was set'),
  inspectionCustomDate: chinaDateSchema.nullable(),
  inspectionCompletedDueDate: chinaDateSchema.nullable(),
  maintenanceIntervalKm: z.int().nullable(),
  maintenanceIntervalMonths: z.int().nullable(),
  maintenanceBaseline: z
    .object({ date: chinaDateSchema, mileageKm: z.int().nullable(), isService: z.boolean() })
    .nullable()
    .describe('The latest service or, without one, the setup of the maintenance reminder'),
  spend: z.object({ thisYearCents: z.int(), totalCents: z.int() }),
  createdAt: timestampSchema,
});

export const historyEntryResponse = z.object({
  id: z.string(),
  source: z.enum(['order', 'owner']),
  orderId: z.string().nullable(),
  title: z.string(),
  shopName: z.string().nullable(),
  date: chinaDateSchema,
  costCents: z.int().nullable(),
  mileageKm: z.int().nullable(),
  isService: z.boolean(),
  kind: z.string().nullable().describe('The kind of the ordered product'),
  imageKey: z.string().nullable(),
});
