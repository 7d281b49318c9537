import { z } from 'zod';
import { convertGcj02ToWgs84, parseCoordinates } from '../coordinates.js';
import { reportIssue } from '../issues.js';
import { TEXT_LIMITS } from '../limits.js';

export const COORDINATE_SOURCES = ['gps', 'mainlandMap'];

/** Parses pasted `coordinates`, in the datum of their `source`, to a WGS-84 `{ lat, lng }`. */
export const pinFormSchema = z
  .object({ coordinates: z.string().max(TEXT_LIMITS.note), source: z.enum(COORDINATE_SOURCES) })
  .transform(({ coordinates, source }, context) => {
    const position = parseCoordinates(coordinates);
    if (!position) return reportIssue(context, 'COORDINATES_INVALID', { path: ['coordinates'] });
    return source === 'gps' ? position : convertGcj02ToWgs84(position);
  });
