import { createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';

function selectPublishedNews({ db, clock }) {
  return db
    .selectFrom('news')
    .selectAll()
    .where('withdrawnAt', 'is', null)
    .where('publishedAt', '<=', clock.now());
}

export function listPublishedNews(context, pageQuery) {
  return fetchPage(selectPublishedNews(context), pageQuery, { sortColumn: 'publishedAt' });
}

export function getPublishedNews(context, id) {
  return selectPublishedNews(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}
