import { DAY_MS } from '@milepost/rules/chinaTime';
import { getTimeBefore } from '../clock.js';
import { deleteUnreferencedMedia } from './unreferencedMedia.js';

// A form draft on a phone can hold the key of an upload that no record references yet.
const UPLOAD_GRACE_PERIOD_MS = 7 * DAY_MS;

/** Deletes expired rows and unused uploads. Several servers can run it at the same time. */
export async function runMaintenance(context) {
  const { db, clock } = context;
  const now = clock.now();
  await db.deleteFrom('accessTokens').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await db
    .deleteFrom('smsCodes')
    .where('expiresAt', '<=', now)
    .where('resendAt', '<=', now)
    .execute();
  await db.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
  await deleteUnreferencedMedia(context, getTimeBefore(clock, UPLOAD_GRACE_PERIOD_MS));
}
