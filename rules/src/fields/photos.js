import { z } from 'zod';
import { reportIssue } from '../issues.js';
import { MAX_PHOTO_COUNT } from '../limits.js';
import { mediaKeySchema } from './identifiers.js';

/** Parses a form's `[{ key }]` to media keys. A photo's `key` is null until its upload succeeds. */
export const formPhotoListSchema = z
  .array(z.object({ key: mediaKeySchema.nullable() }))
  .max(MAX_PHOTO_COUNT)
  .transform((photos, context) => {
    const keys = photos.map((photo) => photo.key);
    if (!keys.includes(null)) return keys;
    return reportIssue(context, 'PHOTO_UPLOAD_UNFINISHED', { position: keys.indexOf(null) + 1 });
  });

/** Like `formPhotoListSchema`, for one required photo. Parses to its key. */
export const formPhotoSchema = formPhotoListSchema.transform(
  ([key], context) => key ?? reportIssue(context, 'REQUIRED'),
);

/** Returns the form value for photos that are already uploaded. */
export function buildFormPhotos(mediaKeys) {
  return mediaKeys.map((key) => ({ key }));
}
