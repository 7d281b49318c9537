import { sql } from 'kysely';

const BATCH_SIZE = 1000;

// Every column that stores a media key must be listed here, or its photos are deleted.
const RECORD_MEDIA_KEYS = sql`
  select licence_photo_key from shops
  union all select unnest(photo_keys) from shops
  union all select unnest(image_keys) from products
  union all select cover_key from news
  union all select (item ->> 'imageKey')::uuid from orders`;

async function listUnreferencedKeys(db, mediaFilter) {
  const rows = await db
    .selectFrom('media')
    .select('key')
    .where(mediaFilter)
    .except(sql`(${RECORD_MEDIA_KEYS})`)
    .execute();
  return rows.map((row) => row.key);
}

function deleteBatch({ db, media }, candidateKeys) {
  return db.transaction().execute(async (transaction) => {
    const lockedRows = await transaction
      .selectFrom('media')
      .select('key')
      .where('key', 'in', candidateKeys)
      .forUpdate()
      .skipLocked()
      .execute();
    if (lockedRows.length === 0) return;

    // A record may have taken one of the keys before it was locked.
    const lockedKeys = lockedRows.map((row) => row.key);
    const keys = await listUnreferencedKeys(transaction, (eb) => eb('key', 'in', lockedKeys));
    if (keys.length === 0) return;

    const photos = await transaction
      .deleteFrom('media')
      .where('key', 'in', keys)
      .returning(['key', 'purpose'])
      .execute();
    // Files go before the commit, so that the next run retries after a failure.
    for (const photo of photos) await media.deletePhoto(photo);
  });
}

/** Deletes the uploads created before `createdBefore` that no record references. */
export async function deleteUnreferencedMedia(context, createdBefore) {
  const keys = await listUnreferencedKeys(context.db, (eb) => eb('createdAt', '<', createdBefore));
  for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
    await deleteBatch(context, keys.slice(offset, offset + BATCH_SIZE));
  }
}
