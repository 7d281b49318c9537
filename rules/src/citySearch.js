import { CITIES, getShortProvinceName } from './regions.js';
import { normalizeInput } from './text.js';

// Tone marks, tone numbers, and the separators between syllables.
const IGNORED_CHARACTERS = /[\u0300-\u036F\d\s'‘’`·,.-]/g;

// Beijing, Shanghai, Guangzhou and Shenzhen.
const FIRST_TIER_CITY_CODES = ['110100', '310100', '440100', '440300'];
const PROVINCIAL_CAPITAL_CODE_SUFFIX = '0100';

/** Reduces "Lǚ Liáng", "lv'liang" and "luliang" to one form. Keyboards type ü as v. */
function normalizeName(name) {
  return normalizeInput(name)
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/v/g, 'u');
}

function buildSearchEntry(city) {
  const { zh, en, py, province } = city;
  const shortProvinceName = getShortProvinceName(province, 'zh');
  const initials = py.split(' ').map((syllable) => syllable[0]);
  return {
    city,
    names: [zh, zh.replace(/市$/, ''), en, py].map(normalizeName),
    initials: initials.join(''),
    qualifiedNames: [
      province.zh + zh,
      shortProvinceName + zh,
      province.en + en,
      en + province.en,
      `${en} city`,
      `${py} shi`,
    ].map(normalizeName),
  };
}

function getProminence(city) {
  if (FIRST_TIER_CITY_CODES.includes(city.code)) return 2;
  return city.code.endsWith(PROVINCIAL_CAPITAL_CODE_SUFFIX) ? 1 : 0;
}

const SEARCH_ENTRIES = CITIES.map(buildSearchEntry);

// From the best kind of match to the worst.
const MATCHERS = [
  (entry, text) => entry.names.includes(text),
  (entry, text) => entry.initials === text,
  (entry, text) => entry.names.some((name) => name.startsWith(text)),
  (entry, text) => entry.initials.startsWith(text),
  (entry, text) => entry.qualifiedNames.some((name) => name.startsWith(text)),
  (entry, text) => entry.names.some((name) => name.includes(text)),
];

/**
 * Returns the CITIES that match `query` by Chinese or English name, pinyin, initials or province,
 * best match first. A blank query returns every city.
 */
export function searchCities(query) {
  if (normalizeInput(query) === '') return CITIES;
  const text = normalizeName(query);
  if (text === '') return [];

  return SEARCH_ENTRIES.map((entry) => ({
    city: entry.city,
    rank: MATCHERS.findIndex((isMatch) => isMatch(entry, text)),
  }))
    .filter(({ rank }) => rank !== -1)
    .sort((a, b) => a.rank - b.rank || getProminence(b.city) - getProminence(a.city))
    .map(({ city }) => city);
}
