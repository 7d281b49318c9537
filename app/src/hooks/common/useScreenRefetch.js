import { useFocusEffect } from '@react-navigation/native';
import { focusManager, hashKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { POLL_INTERVAL_MS } from '../../constants/timing';

/**
 * Refetches a stale query when its screen regains focus and, with `isPolled`, at an interval while
 * that screen and the app are in front. A change of focus does not re-render the screen.
 */
export function useScreenRefetch(queryKey, { isPolled = false } = {}) {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      function refetchQuery(filters) {
        if (!focusManager.isFocused()) return;
        const predicate = (query) => query.queryHash === queryHash;
        queryClient.refetchQueries(
          { predicate, type: 'active', ...filters },
          { cancelRefetch: false },
        );
      }

      refetchQuery({ stale: true });
      if (!isPolled) return undefined;
      const pollTimer = setInterval(() => refetchQuery(), POLL_INTERVAL_MS);
      return () => clearInterval(pollTimer);
    }, [queryClient, queryHash, isPolled]),
  );
}
