// An owned record is a car or an address: an account has a few, and exactly one is the default.
import { MAX_PAGE_SIZE } from '@milepost/rules/limits';
import { buildQueryKey, buildQueryOptions } from '../../../api/queryOptions';
import { useApiQuery } from '../../common/useApiQuery';

// One page exceeds the limit per account.
const LIST_PARAMS = { limit: MAX_PAGE_SIZE };
const LIST_META = { isPinned: true };

function sortDefaultFirst({ items }) {
  const defaultRecords = items.filter((record) => record.isDefault);
  return { items: [...defaultRecords, ...items.filter((record) => !record.isDefault)] };
}

/** Reads all the records at `path`, with the default first. */
export function useOwnedRecords(path, options) {
  return useApiQuery(path, {
    params: LIST_PARAMS,
    select: sortDefaultFirst,
    meta: LIST_META,
    ...options,
  });
}

/** Resolves to all the records at `path`, from the cache while it is fresh. */
export async function fetchOwnedRecords(queryClient, path) {
  const queryOptions = { ...buildQueryOptions(path, LIST_PARAMS), meta: LIST_META };
  return (await queryClient.fetchQuery(queryOptions)).items;
}

/** Returns whether a record of `query` other than `recordId` is the default. */
export function hasOtherDefault(query, recordId) {
  return Boolean(query.data?.items.some(({ id, isDefault }) => isDefault && id !== recordId));
}

/** Returns the IDs of the cached list, or undefined before it has loaded. */
export function getCachedRecordIds(queryClient, path) {
  return queryClient.getQueryData(buildQueryKey(path, LIST_PARAMS))?.items.map(({ id }) => id);
}

/** Applies `updateRecords(records)` to the cached list, so a change shows before the refetch. */
export function updateCachedRecords(queryClient, path, updateRecords) {
  queryClient.setQueryData(
    buildQueryKey(path, LIST_PARAMS),
    (page) => page && { ...page, items: updateRecords(page.items) },
  );
}
