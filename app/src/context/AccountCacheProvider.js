import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import { openCacheStorage } from '../api/cacheStorage';
import { persistQueries, restoreQueries } from '../api/queryPersistence';
import { selectUser } from '../store/sessionSlice';

const DEFAULT_OPTIONS = {
  queries: { staleTime: 10_000, gcTime: Infinity, retry: false },
  // The default network mode would queue a mutation while offline and send it later.
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** Gives each account its own query cache, restored from the device before anything renders. */
export function AccountCacheProvider({ children }) {
  const accountId = useSelector((state) => selectUser(state)?.id ?? 'anonymous');
  const [cache, setCache] = useState(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
    let isCancelled = false;
    let stopPersisting;

    openCacheStorage(accountId).then((cacheStorage) => {
      if (isCancelled) return;
      restoreQueries(queryClient, cacheStorage);
      stopPersisting = persistQueries(queryClient, cacheStorage);
      setCache({ accountId, queryClient });
    }, showBoundary);

    return () => {
      isCancelled = true;
      stopPersisting?.();
      queryClient.clear();
    };
  }, [accountId, showBoundary]);

  if (cache?.accountId !== accountId) return null;
  return <QueryClientProvider client={cache.queryClient}>{children}</QueryClientProvider>;
}
