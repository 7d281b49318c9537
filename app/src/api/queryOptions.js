import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { api } from './httpClient';

/** For results that are not worth saving on the device, such as those of a search. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: MINUTE_MS, meta: { isTransient: true } };

/** A key is the path's segments, so the key of "/cars" also matches "/cars/:id/history". */
export function buildQueryKey(path, params) {
  const segments = path.split('/').slice(1);
  return params ? [...segments, params] : segments;
}

export function buildQueryOptions(path, params) {
  return {
    queryKey: buildQueryKey(path, params),
    async queryFn({ client, queryKey, signal }) {
      const previousError = client.getQueryState(queryKey).error;
      try {
        return await api.get(path, { params, signal });
      } catch (error) {
        // Only a success may replace a 404: any other error would show the removed record again.
        throw previousError?.status === 404 ? previousError : error;
      }
    },
  };
}

/** Marks every query under `paths` as stale, and refetches those of mounted screens. */
export function invalidatePaths(queryClient, paths) {
  for (const path of paths) queryClient.invalidateQueries({ queryKey: buildQueryKey(path) });
}
