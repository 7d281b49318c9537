import { hasValidCheckDigit } from '@milepost/rules/licence';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';

function selectRegistrations(db) {
  return db
    .selectFrom('shops')
    .innerJoin('users', 'users.id', 'shops.ownerId')
    .selectAll('shops')
    .select(({ exists, selectFrom }) => [
      'users.phone as ownerPhone',
      exists(
        selectFrom('shops as otherShops')
          .select('otherShops.id')
          .whereRef('otherShops.licenceNo', '=', 'shops.licenceNo')
          .whereRef('otherShops.id', '<>', 'shops.id'),
      ).as('hasDuplicateLicence'),
    ])
    .where('shops.deletedAt', 'is', null);
}

function addLicenceFlags({ hasDuplicateLicence, ...shop }) {
  const licenceFlags = {
    hasInvalidCheckDigit: !hasValidCheckDigit(shop.licenceNo),
    isDuplicate: hasDuplicateLicence,
  };
  return { ...shop, licenceFlags };
}

/** Lists Submitted shops oldest first, as a queue, and any other selection newest first. */
export async function listRegistrations({ db }, { status, ...pageQuery }) {
  const query = selectRegistrations(db).$if(Boolean(status), (shops) =>
    shops.where('shops.status', '=', status),
  );
  const page = await fetchPage(query, pageQuery, {
    sortColumn: 'shops.submittedAt',
    idColumn: 'shops.id',
    direction: status === 'Submitted' ? 'asc' : 'desc',
  });
  return { ...page, items: page.items.map(addLicenceFlags) };
}

export async function getRegistration({ db }, shopId) {
  const shop = await selectRegistrations(db)
    .where('shops.id', '=', shopId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const decisions = await db
    .selectFrom('shopDecisions')
    .innerJoin('administrators', 'administrators.id', 'shopDecisions.administratorId')
    .selectAll('shopDecisions')
    .select('administrators.username as administratorUsername')
    .where('shopId', '=', shopId)
    .orderBy('shopVersion', 'desc')
    .execute();
  return { ...addLicenceFlags(shop), decisions };
}

/** Sets `status` (Approved, or Rejected with a `reason`) if the shop is still at `version`. */
export function decideRegistration(
  { db, clock },
  { shopId, administratorId, version, status, reason = null },
) {
  return db.transaction().execute(async (transaction) => {
    const shop = await transaction
      .selectFrom('shops')
      .select(['version', 'name'])
      .where('id', '=', shopId)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (shop.version !== version) throw new ApiError('SHOP_VERSION_CHANGED');

    await transaction
      .updateTable('shops')
      .set({
        status,
        rejectReason: reason,
        version: version + 1,
        ...(status === 'Approved' && { approvedName: shop.name }),
      })
      .where('id', '=', shopId)
      .execute();
    const decidedAt = clock.now();
    await transaction
      .insertInto('shopDecisions')
      .values({ shopId, shopVersion: version, administratorId, status, reason, decidedAt })
      .execute();
    return getRegistration({ db: transaction }, shopId);
  });
}
