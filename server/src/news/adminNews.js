import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';
import { assertMediaOwned } from '../media/mediaOwnership.js';

const TABLES_BY_LINK_TYPE = { product: 'products', coupon: 'coupons' };

function addStatus(news, now) {
  if (news.withdrawnAt) return { ...news, status: 'Withdrawn' };
  return { ...news, status: news.publishedAt > now ? 'Scheduled' : 'Published' };
}

/** A Draft is refused, because its merchant can still delete it. */
async function assertLinkTargetExists(db, link) {
  if (!link || link.type === 'category') return;
  await db
    .selectFrom(TABLES_BY_LINK_TYPE[link.type])
    .select('id')
    .where('id', '=', link.id)
    .where('status', '!=', 'Draft')
    .executeTakeFirstOrThrow(() => new ApiError('NEWS_LINK_TARGET_UNKNOWN', { field: 'link' }));
}

async function assertCoverOwned(db, ownerId, coverKey) {
  if (!coverKey) return;
  await assertMediaOwned(db, { ownerId, keys: [coverKey], purpose: 'photo', field: 'coverKey' });
}

function getNewsRow(db, id) {
  return db
    .selectFrom('news')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function saveNewsChanges(db, id, changes, now) {
  const news = await db
    .updateTable('news')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
  return addStatus(news, now);
}

export async function listNews({ db, clock }, pageQuery) {
  const page = await fetchPage(db.selectFrom('news').selectAll(), pageQuery, {
    sortColumn: 'publishedAt',
  });
  return { ...page, items: page.items.map((news) => addStatus(news, clock.now())) };
}

async function findLinkTitle(db, link) {
  if (!link || link.type === 'category') return undefined;
  const offer = await db
    .selectFrom(TABLES_BY_LINK_TYPE[link.type])
    .select('title')
    .where('id', '=', link.id)
    .executeTakeFirst();
  return offer?.title;
}

export async function getNews({ db, clock }, id) {
  const news = await getNewsRow(db, id);
  return { ...addStatus(news, clock.now()), linkTitle: await findLinkTitle(db, news.link) };
}

export function createNews({ db, clock }, administratorId, fields) {
  return db.transaction().execute(async (transaction) => {
    await assertLinkTargetExists(transaction, fields.link);
    await assertCoverOwned(transaction, administratorId, fields.coverKey);

    const now = clock.now();
    const publishedAt = new Date(fields.publishedAt ?? now);
    const news = await transaction
      .insertInto('news')
      .values({ ...fields, publishedAt, createdAt: now, updatedAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    return addStatus(news, now);
  });
}

export function updateNews({ db, clock }, administratorId, id, { publishedAt, ...changes }) {
  return db.transaction().execute(async (transaction) => {
    const news = await getNewsRow(transaction, id);
    await assertLinkTargetExists(transaction, changes.link);
    if (changes.coverKey !== news.coverKey) {
      await assertCoverOwned(transaction, administratorId, changes.coverKey);
    }

    const now = clock.now();
    if (publishedAt !== undefined) changes.publishedAt = new Date(publishedAt ?? now);
    return saveNewsChanges(transaction, id, changes, now);
  });
}

export function withdrawNews({ db, clock }, id) {
  const now = clock.now();
  return saveNewsChanges(db, id, { withdrawnAt: now }, now);
}

/** Reverses a withdrawal. The publication time is kept, so a future one stays scheduled. */
export function restoreNews({ db, clock }, id) {
  return saveNewsChanges(db, id, { withdrawnAt: null }, clock.now());
}
