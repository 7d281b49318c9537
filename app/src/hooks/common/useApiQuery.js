import { useQuery } from '@tanstack/react-query';
import { buildQueryOptions } from '../../api/queryOptions';
import { useScreenRefetch } from './useScreenRefetch';

/** Reads `path` for a screen. Options other than `params` and `isPolled` go to `useQuery`. */
export function useApiQuery(path, { params, isPolled, ...options } = {}) {
  const queryOptions = { ...buildQueryOptions(path, params), ...options };
  const query = useQuery(queryOptions);
  useScreenRefetch(queryOptions.queryKey, { isPolled });
  return query;
}
