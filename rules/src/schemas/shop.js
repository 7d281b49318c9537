import { z } from 'zod';
import { isPositionPlausible } from '../cityDetection.js';
import { SHOP_CATEGORIES } from '../enums.js';
import { cityCodeSchema, latitudeSchema, longitudeSchema } from '../fields/geography.js';
import { mediaKeyListSchema, mediaKeySchema } from '../fields/identifiers.js';
import { defineInteger } from '../fields/numbers.js';
import { contactPhoneSchema } from '../fields/phones.js';
import { formPhotoListSchema, formPhotoSchema } from '../fields/photos.js';
import { defineText } from '../fields/text.js';
import { reportIssue } from '../issues.js';
import { findInvalidLicenceCharacter, LICENCE_NO_LENGTH } from '../licence.js';
import { TEXT_LIMITS } from '../limits.js';
import { normalizeIdentifier } from '../text.js';

/** A change to any of these fields returns the shop to Submitted. */
const REVIEWED_SHOP_FIELDS = ['name', 'licenceNo', 'licencePhotoKey'];

/** Returns whether saving `changedFields`, a list of names, returns `shop` to Submitted. */
export function requiresResubmission(shop, changedFields) {
  if (shop.status === 'Approved') {
    return changedFields.some((field) => REVIEWED_SHOP_FIELDS.includes(field));
  }
  return shop.status === 'Rejected';
}

export const licenceNoSchema = z
  .string()
  .max(60)
  .transform((input, context) => {
    const licenceNo = normalizeIdentifier(input);
    if (licenceNo === '') return reportIssue(context, 'REQUIRED');

    const character = findInvalidLicenceCharacter(licenceNo);
    if (character) return reportIssue(context, 'LICENCE_CHARACTER_INVALID', { character });
    if (licenceNo.length !== LICENCE_NO_LENGTH) {
      return reportIssue(context, 'LICENCE_LENGTH_INVALID', { length: licenceNo.length });
    }
    return licenceNo;
  })
  .describe('18 characters of the GB 32100 alphabet');

const shopFieldsSchema = z.object({
  name: defineText(TEXT_LIMITS.name),
  category: z.enum(SHOP_CATEGORIES),
  cityCode: cityCodeSchema,
  address: defineText(TEXT_LIMITS.note),
  lat: latitudeSchema,
  lng: longitudeSchema,
  hours: defineText(TEXT_LIMITS.note),
  phone: contactPhoneSchema,
  licenceNo: licenceNoSchema,
  licencePhotoKey: mediaKeySchema,
  photoKeys: mediaKeyListSchema.optional(),
});

export const shopSchema = shopFieldsSchema.superRefine((shop, context) => {
  if (!isPositionPlausible(shop, shop.cityCode)) {
    reportIssue(context, 'SHOP_PIN_OUTSIDE_CITY', { path: ['lat'] });
  }
});

export const shopChangesSchema = shopFieldsSchema.partial();

/** Takes the position as `pin` and the photos as uploads, and parses to the input of `shopSchema`. */
export const shopFormSchema = shopFieldsSchema
  .omit({ lat: true, lng: true })
  .extend({
    pin: shopFieldsSchema.pick({ lat: true, lng: true }),
    licencePhotoKey: formPhotoSchema,
    photoKeys: formPhotoListSchema,
  })
  .transform(({ pin, ...fields }, context) =>
    isPositionPlausible(pin, fields.cityCode)
      ? { ...fields, ...pin }
      : reportIssue(context, 'SHOP_PIN_OUTSIDE_CITY', { path: ['pin'] }),
  );

export const shopApprovalSchema = z.object({
  version: defineInteger({ min: 1, max: Number.MAX_SAFE_INTEGER }),
});

export const shopRejectionSchema = shopApprovalSchema.extend({
  reason: defineText(TEXT_LIMITS.note),
});
