import { z } from 'zod';
import { dateSchema, monthSchema } from '../fields/dates.js';
import { defineInteger, defineYuanInput } from '../fields/numbers.js';
import { defineOptional } from '../fields/optional.js';
import { defineText } from '../fields/text.js';
import { MAX_MILEAGE_KM, MAX_PRICE_CENTS, TEXT_LIMITS } from '../limits.js';
import { plateSchema } from '../plates.js';

const KILOMETRE_UNIT_PATTERN = /(km|公里|千米)$/i;
const COST_RANGE = { min: 0, max: MAX_PRICE_CENTS };

const nameSchema = defineText(TEXT_LIMITS.name);

export const mileageSchema = defineInteger({
  min: 0,
  max: MAX_MILEAGE_KM,
  unitPattern: KILOMETRE_UNIT_PATTERN,
});

export const carSchema = z.object({
  plate: plateSchema,
  brand: defineOptional(nameSchema),
  model: defineOptional(nameSchema),
  year: defineOptional(
    defineInteger({ min: 1900, max: 2099, unitPattern: /年?款?$/, formatBound: String }),
  ),
  mileageKm: defineOptional(mileageSchema),
  isDefault: z.boolean().optional(),

  insuranceEndDate: defineOptional(dateSchema),
  registrationMonth: defineOptional(monthSchema),
  inspectionCustomDate: defineOptional(dateSchema).describe('Replaces the scheduled due date'),
  inspectionCompletedDueDate: defineOptional(dateSchema).describe(
    'The due date of the latest inspection that is done',
  ),
  maintenanceIntervalKm: defineOptional(
    defineInteger({ min: 100, max: 100_000, unitPattern: KILOMETRE_UNIT_PATTERN }),
  ),
  maintenanceIntervalMonths: defineOptional(
    defineInteger({ min: 1, max: 60, unitPattern: /(months?|个?月)$/i }),
  ),
});

export const carUpdateSchema = carSchema.partial();

export const mileageFormSchema = z.object({ mileageKm: mileageSchema });

export const historyEntrySchema = z.object({
  title: nameSchema,
  shopName: defineOptional(nameSchema),
  date: dateSchema.optional().describe('Not in the future; a new entry defaults to today'),
  costCents: defineOptional(defineInteger(COST_RANGE)),
  mileageKm: defineOptional(mileageSchema),
  isService: z.boolean().optional().describe('A service restarts the maintenance reminder'),
});

export const historyEntryUpdateSchema = historyEntrySchema.partial();

/** The form takes the cost in yuan, and its output is a valid request body. */
export const historyEntryFormSchema = historyEntrySchema.extend({
  costCents: defineOptional(defineYuanInput(COST_RANGE)),
});

/** The fields that the owner can change on the entry of an order. */
export const orderEntryFormSchema = historyEntrySchema.pick({ mileageKm: true, isService: true });
