import { ApiError } from '../http/ApiError.js';

export function getMediaOwnerId(actor) {
  return actor.userId ?? actor.administratorId;
}

/**
 * Throws a 400 that names `field` unless `ownerId` uploaded each of `keys` with `purpose`. When `db`
 * is a transaction, the row locks keep maintenance from deleting those uploads before it commits.
 */
export async function assertMediaOwned(db, { ownerId, keys, purpose, field }) {
  if (keys.length === 0) return;
  const ownedRows = await db
    .selectFrom('media')
    .select('key')
    .where('key', 'in', keys)
    .where((eb) => eb.and({ ownerId, purpose }))
    .forKeyShare()
    .execute();
  if (ownedRows.length !== new Set(keys).size) throw new ApiError('PHOTO_NOT_UPLOADED', { field });
}
