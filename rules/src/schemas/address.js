import { z } from 'zod';
import { districtCodeSchema, latitudeSchema, longitudeSchema } from '../fields/geography.js';
import { defineOptional } from '../fields/optional.js';
import { contactPhoneSchema } from '../fields/phones.js';
import { defineText } from '../fields/text.js';
import { reportIssue } from '../issues.js';
import { TEXT_LIMITS } from '../limits.js';

const addressFieldsSchema = z.object({
  contactName: defineText(TEXT_LIMITS.name),
  contactPhone: contactPhoneSchema,
  regionCode: districtCodeSchema,
  detail: defineText(TEXT_LIMITS.note),
  lat: defineOptional(latitudeSchema),
  lng: defineOptional(longitudeSchema),
  isDefault: z.boolean().optional(),
});

/** Requires `lat` and `lng` to be both numbers, both null or both absent. */
function validatePin({ lat, lng }, context) {
  if (typeof lat !== typeof lng) {
    const missingField = typeof lat === 'number' ? 'lng' : 'lat';
    reportIssue(context, 'ADDRESS_PIN_INCOMPLETE', { path: [missingField] });
  }
}

export const addressSchema = addressFieldsSchema.superRefine(validatePin);
export const addressUpdateSchema = addressFieldsSchema.partial().superRefine(validatePin);
