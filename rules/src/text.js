import { countGraphemes } from 'unicode-segmenter/grapheme';

// Zero-width and bidirectional marks arrive with text pasted from contact lists and chats.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SEPARATORS = /[\s\-\u2010-\u2015\u2212·•・‧∙.()]/g;

/** Counts grapheme clusters, so an emoji of several code points counts as one. */
export function countCharacters(text) {
  return countGraphemes(text);
}

/** Converts full-width characters to ASCII, and removes invisible marks and outer whitespace. */
export function normalizeInput(text) {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Normalizes a plate, phone number, code or licence number: upper case, without separators. */
export function normalizeIdentifier(text) {
  return normalizeInput(text).replace(SEPARATORS, '').toUpperCase();
}

/** Normalizes either side of a substring search: lower case, without whitespace. */
export function normalizeSearchText(text) {
  return normalizeInput(text).replace(/\s/g, '').toLowerCase();
}
