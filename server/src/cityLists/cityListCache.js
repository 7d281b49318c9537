import { getChinaDate, MINUTE_MS } from '@milepost/rules/chinaTime';
import { LRUCache } from 'lru-cache';
import { createPlaceholder, definePreparedQuery } from '../database/preparedStatements.js';
import { createBuildQueue } from './buildQueue.js';
import { compressBody } from './compressedBody.js';

const MAX_CACHE_BYTES = 24 * 1024 * 1024;
const MAX_CACHE_ENTRIES = 750;

const selectListVersion = definePreparedQuery('select_list_version', (db) =>
  db
    .selectFrom('cityListVersions')
    .select('version')
    .where('cityCode', '=', createPlaceholder('cityCode')),
);

/**
 * Creates a cache of compressed city lists. Its keys hold the city's version, which database
 * triggers replace, and the China date, which ends coupons. Ratings and low stock change neither,
 * so the TTL bounds their staleness.
 */
export function createCityListCache({ db, clock }) {
  const enqueueBuild = createBuildQueue();
  const cache = new LRUCache({
    max: MAX_CACHE_ENTRIES,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body) => body.br.length + body.gzip.length,
    ttl: MINUTE_MS,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    // An entry evicted while it is being built must still answer the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleBody, { context: list }) =>
      enqueueBuild(list.listKey, () => rebuildBody(list)),
  });

  async function rebuildBody({ listKey, buildList }) {
    const supersededKeys = [...cache.keys()].filter((key) => key.startsWith(`${listKey}|`));
    for (const key of supersededKeys) cache.delete(key);
    cache.purgeStale();
    return compressBody(await buildList());
  }

  return {
    /** Returns the list's compressed body. Concurrent misses share one call of `buildList`. */
    async getBody({ listName, cityCode, buildList }) {
      // The version is read before the rows, so an entry is never older than its key.
      const [versionRow] = await selectListVersion(db, { cityCode });
      const listKey = `${listName}|${cityCode}`;
      const key = [listKey, versionRow?.version, getChinaDate(clock.now())].join('|');
      return cache.fetch(key, { context: { listKey, buildList } });
    },
  };
}
