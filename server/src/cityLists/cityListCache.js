import { getChinaDate, MINUTE_MS } from '@milepost/rules/chinaTime';
import { LRUCache } from 'lru-cache';
import { compressBody } from './compressedBody.js';

const MAX_CACHE_BYTES = 24 * 1024 * 1024;
const MAX_CACHE_ENTRIES = 750;

async function getListVersion(db, cityCode) {
  const row = await db
    .selectFrom('cityListVersions')
    .select('version')
    .where('cityCode', '=', cityCode)
    .executeTakeFirst();
  return row?.version;
}

/**
 * Creates a cache of compressed city lists. Its keys hold the city's version, which database
 * triggers replace, and the China date, which ends coupons. Ratings and low stock change neither,
 * so the TTL bounds their staleness.
 */
export function createCityListCache({ db, clock }) {
  const cache = new LRUCache({
    max: MAX_CACHE_ENTRIES,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body) => body.br.length + body.gzip.length,
    ttl: MINUTE_MS,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    // An entry evicted while it is being built must still answer the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context: buildList }) =>
      compressBody(await buildList()),
  });

  return {
    /** Returns the list's compressed body. Concurrent misses share one call of `buildList`. */
    async getBody({ listName, cityCode, buildList }) {
      // The version is read before the rows, so an entry is never older than its key.
      const version = await getListVersion(db, cityCode);
      const key = [listName, cityCode, version, getChinaDate(clock.now())].join('|');
      return cache.fetch(key, { context: buildList });
    },
  };
}
