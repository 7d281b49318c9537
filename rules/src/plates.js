import { z } from 'zod';
import { reportIssue } from './issues.js';
import { normalizeIdentifier } from './text.js';

/** The first `character` of a plate, and the GB/T 2260 code of its province. */
export const PLATE_PROVINCES = [
  { character: '京', provinceCode: '110000' },
  { character: '津', provinceCode: '120000' },
  { character: '冀', provinceCode: '130000' },
  { character: '晋', provinceCode: '140000' },
  { character: '蒙', provinceCode: '150000' },
  { character: '辽', provinceCode: '210000' },
  { character: '吉', provinceCode: '220000' },
  { character: '黑', provinceCode: '230000' },
  { character: '沪', provinceCode: '310000' },
  { character: '苏', provinceCode: '320000' },
  { character: '浙', provinceCode: '330000' },
  { character: '皖', provinceCode: '340000' },
  { character: '闽', provinceCode: '350000' },
  { character: '赣', provinceCode: '360000' },
  { character: '鲁', provinceCode: '370000' },
  { character: '豫', provinceCode: '410000' },
  { character: '鄂', provinceCode: '420000' },
  { character: '湘', provinceCode: '430000' },
  { character: '粤', provinceCode: '440000' },
  { character: '桂', provinceCode: '450000' },
  { character: '琼', provinceCode: '460000' },
  { character: '渝', provinceCode: '500000' },
  { character: '川', provinceCode: '510000' },
  { character: '贵', provinceCode: '520000' },
  { character: '云', provinceCode: '530000' },
  { character: '藏', provinceCode: '540000' },
  { character: '陕', provinceCode: '610000' },
  { character: '甘', provinceCode: '620000' },
  { character: '青', provinceCode: '630000' },
  { character: '宁', provinceCode: '640000' },
  { character: '新', provinceCode: '650000' },
];

const STYLES_BY_SUFFIX = { 港: 'black', 澳: 'black', 学: 'yellow', 挂: 'yellow', 警: 'white' };
export const PLATE_SUFFIXES = Object.keys(STYLES_BY_SUFFIX);

const STANDARD_PLATE_LENGTH = 7;
const NEW_ENERGY_PLATE_LENGTH = 8;
const SERIAL_CHARACTERS_PATTERN = /^[A-Z\d]*[学警挂港澳]?$/;
const SERIAL_PATTERN = /^(?:[A-Z\d]{5,6}|[A-Z\d]{4}[学警挂港澳])$/;

/** Splits a complete or partly typed `plate`. A missing part is an empty string. */
export function splitPlate(plate) {
  const province = PLATE_PROVINCES.some(({ character }) => character === plate[0]) ? plate[0] : '';
  const suffix = PLATE_SUFFIXES.find((character) => plate.endsWith(character)) ?? '';
  return { province, body: plate.slice(province.length, plate.length - suffix.length), suffix };
}

/** Returns the message code for the first fault of a normalized `plate`, or null if it is valid. */
function findPlateErrorCode(plate) {
  if (plate === '') return 'REQUIRED';
  if (!splitPlate(plate).province) return 'PLATE_PROVINCE_MISSING';
  if (!/^.[A-Z]/.test(plate)) return 'PLATE_LETTER_MISSING';

  const serial = plate.slice(2);
  if (serial.includes('O')) return 'PLATE_HAS_LETTER_O';
  if (serial.includes('I')) return 'PLATE_HAS_LETTER_I';
  if (!SERIAL_CHARACTERS_PATTERN.test(serial)) return 'PLATE_CHARACTER_INVALID';
  if (SERIAL_PATTERN.test(serial)) return null;
  return STYLES_BY_SUFFIX[serial.slice(-1)]
    ? 'PLATE_SUFFIX_LENGTH_INVALID'
    : 'PLATE_LENGTH_INVALID';
}

/** Parses a plate as typed ("粤b·12345") to its stored form ("粤B12345"). */
export const plateSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const plate = normalizeIdentifier(input);
    const errorCode = findPlateErrorCode(plate);
    return errorCode ? reportIssue(context, errorCode) : plate;
  })
  .describe('A mainland plate, such as 粤B12345');

/** Returns the background colour of `plate`: 'blue', 'green', 'black', 'yellow' or 'white'. */
export function getPlateStyle(plate) {
  const suffixStyle = STYLES_BY_SUFFIX[plate.slice(-1)];
  return suffixStyle ?? (plate.length === NEW_ENERGY_PLATE_LENGTH ? 'green' : 'blue');
}

/** Formats a stored `plate` for display: "粤B12345" becomes "粤B·12345". */
export function formatPlate(plate) {
  return `${plate.slice(0, 2)}·${plate.slice(2)}`;
}

/** Replaces the Latin part of `plate` with `typedText`. A whole plate replaces every part. */
export function replacePlateBody(plate, typedText) {
  const normalizedText = normalizeIdentifier(typedText);
  const typedParts = splitPlate(normalizedText);
  if (typedParts.province) return normalizedText;

  const { province, suffix } = splitPlate(plate);
  // Rewriting ordinary text as it is typed would interrupt the keyboard's composition.
  return province + (typedParts.suffix ? normalizedText : typedText + suffix);
}

/** Gives a partly typed `plate` a valid length, with `filler` for each missing character. */
export function padPlate(plate, filler) {
  const { province, body, suffix } = splitPlate(normalizeIdentifier(plate));
  const maxLength = suffix ? STANDARD_PLATE_LENGTH : NEW_ENERGY_PLATE_LENGTH;
  const prefix = ((province || filler) + body).slice(0, maxLength - suffix.length);
  return prefix.padEnd(STANDARD_PLATE_LENGTH - suffix.length, filler) + suffix;
}
