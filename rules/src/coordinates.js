import gcoord from 'gcoord';
import { normalizeInput } from './text.js';

// Decimal degrees, optionally followed by minutes and seconds. NFKC turns ″ into ′′.
const ANGLE_PATTERN =
  /(\d+(?:\.\d+)?)(?:\s*[°度]\s*(\d+(?:\.\d+)?)\s*['′’分](?:\s*(\d+(?:\.\d+)?)\s*["'′”秒])?)?/g;
const OTHER_HEMISPHERE_PATTERN = /[-−]\d|(?:^|[^a-z])[sw](?![a-z])|南纬|西经/i;

// The two ranges do not overlap, so a pair's order is never ambiguous.
const CHINA_BOUNDS = { minLat: 3, maxLat: 54, minLng: 73, maxLng: 136 };

function transformPosition(position, sourceDatum, targetDatum) {
  const [lng, lat] = gcoord.transform([position.lng, position.lat], sourceDatum, targetDatum);
  return { lat, lng };
}

/** Converts a `{ lat, lng }` from a mainland map to the GPS datum that Milepost stores. */
export function convertGcj02ToWgs84(position) {
  return transformPosition(position, gcoord.GCJ02, gcoord.WGS84);
}

export function convertWgs84ToGcj02(position) {
  return transformPosition(position, gcoord.WGS84, gcoord.GCJ02);
}

function convertToDegrees([, degrees, minutes = 0, seconds = 0]) {
  if (minutes >= 60 || seconds >= 60) return NaN;
  return Number(degrees) + minutes / 60 + seconds / 3600;
}

function isWithinChinaBounds({ lat, lng }) {
  const { minLat, maxLat, minLng, maxLng } = CHINA_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

/**
 * Parses a pasted latitude and longitude, in either order, to `{ lat, lng }`. Returns null unless
 * `text` holds exactly two angles that lie within China's bounds.
 */
export function parseCoordinates(text) {
  const normalizedText = normalizeInput(text).replace(/。/g, '.');
  const angles = [...normalizedText.matchAll(ANGLE_PATTERN)].map(convertToDegrees);
  if (angles.length !== 2 || OTHER_HEMISPHERE_PATTERN.test(normalizedText)) return null;

  const position = { lat: Math.min(...angles), lng: Math.max(...angles) };
  return isWithinChinaBounds(position) ? position : null;
}

/** Formats a position to about one metre: "22.54000, 113.95000". */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
