import { randomUUID } from 'node:crypto';
import { createNotFoundError } from '../http/ApiError.js';
import { encodePhoto } from './encodePhoto.js';

/** Validates and stores `fileBuffer`, and returns `{ key }`. */
export async function savePhoto({ db, media, clock }, { ownerId, purpose, fileBuffer }) {
  const buffersBySize = await encodePhoto(fileBuffer);
  const key = randomUUID();
  // The row comes first, so that maintenance finds the files of an interrupted write.
  await db.insertInto('media').values({ key, ownerId, purpose, createdAt: clock.now() }).execute();
  await media.writePhoto({ key, purpose }, buffersBySize);
  return { key };
}

export function getLicencePhoto({ db }, key) {
  return db
    .selectFrom('media')
    .select(['key', 'purpose', 'ownerId'])
    .where((eb) => eb.and({ key, purpose: 'licence' }))
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Returns the JPEG of `licencePhoto` if `actor` is its owner or an administrator. */
export async function readLicencePhoto({ media }, actor, licencePhoto, size) {
  const isAllowed = actor.administratorId !== null || actor.userId === licencePhoto.ownerId;
  const jpegBuffer = isAllowed && (await media.readPhoto(licencePhoto, size));
  if (!jpegBuffer) throw createNotFoundError();
  return jpegBuffer;
}

/** Leaves the rows to maintenance, which also deletes any file that a failure here leaves behind. */
export async function deleteLicenceFiles({ db, media }, ownerId) {
  const photos = await db
    .selectFrom('media')
    .select(['key', 'purpose'])
    .where((eb) => eb.and({ ownerId, purpose: 'licence' }))
    .execute();
  for (const photo of photos) await media.deletePhoto(photo);
}
