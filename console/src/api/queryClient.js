import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The default network mode would pause while offline instead of reporting an error.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** For a record that is read once per visit and must not change while the user acts on it. */
export const SNAPSHOT_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };
