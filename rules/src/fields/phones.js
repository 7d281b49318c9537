import { z } from 'zod';
import { reportIssue } from '../issues.js';
import { normalizeIdentifier } from '../text.js';

const MOBILE_PATTERN = /^1[3-9]\d{9}$/;
const LANDLINE_PATTERN = /^0(?:10|2\d|[3-9](?!00)\d{2})\d{7,8}$/;
const SERVICE_NUMBER_PATTERN = /^(?:[48]00\d{7}|1[0-2]\d{3}|1010\d{4}|9[56]\d{3,4})$/;
// A bare "86" is a country code only before a complete number: a local one can start with 86.
const COUNTRY_CODE_PATTERN = /^(?:\+86|0086|86(?=\d{10,12}$))/;

/** Normalizes `input` to the digits dialled inside mainland China. */
export function normalizePhone(input) {
  const identifier = normalizeIdentifier(input);
  const number = identifier.replace(COUNTRY_CODE_PATTERN, '');
  if (number === identifier || MOBILE_PATTERN.test(number) || SERVICE_NUMBER_PATTERN.test(number)) {
    return number;
  }
  // The international form of a landline omits the trunk prefix 0.
  return LANDLINE_PATTERN.test(`0${number}`) ? `0${number}` : number;
}

function definePhone(patterns, messageCode) {
  return z
    .string()
    .max(40)
    .transform((input, context) => {
      const phone = normalizePhone(input);
      const isValid = patterns.some((pattern) => pattern.test(phone));
      return isValid ? phone : reportIssue(context, messageCode);
    });
}

/** The phone of an account. */
export const mobilePhoneSchema = definePhone([MOBILE_PATTERN], 'MOBILE_INVALID');

/** The phone of a shop or an address. */
export const contactPhoneSchema = definePhone(
  [MOBILE_PATTERN, LANDLINE_PATTERN, SERVICE_NUMBER_PATTERN],
  'PHONE_INVALID',
);
