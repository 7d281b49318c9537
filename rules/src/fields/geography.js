import { z } from 'zod';
import { reportIssue } from '../issues.js';
import { findCity, findDistrict } from '../regions.js';
import { normalizeIdentifier } from '../text.js';

function defineRegionCode(findRegion, messageCode) {
  return z
    .string()
    .max(40)
    .transform((input, context) => {
      const regionCode = normalizeIdentifier(input);
      return findRegion(regionCode) ? regionCode : reportIssue(context, messageCode);
    })
    .describe('A GB/T 2260 code');
}

function defineDegrees(max) {
  return z.number().superRefine((degrees, context) => {
    if (Math.abs(degrees) > max) reportIssue(context, 'NUMBER_OUT_OF_RANGE', { min: -max, max });
  });
}

export const cityCodeSchema = defineRegionCode(findCity, 'CITY_UNKNOWN');
export const districtCodeSchema = defineRegionCode(findDistrict, 'DISTRICT_UNKNOWN');

export const latitudeSchema = defineDegrees(90).describe('WGS-84 latitude');
export const longitudeSchema = defineDegrees(180).describe('WGS-84 longitude');
