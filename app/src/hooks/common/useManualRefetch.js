import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { probeServer } from '../../api/connectivity';

/** Refetches `query` at the user's request, reconnecting first when the app is offline. */
export function useManualRefetch(query) {
  const [isRefetching, setIsRefetching] = useState(false);

  async function refetchQuery() {
    setIsRefetching(true);
    if (!onlineManager.isOnline()) await probeServer();
    if (onlineManager.isOnline()) await query?.refetch({ cancelRefetch: false });
    setIsRefetching(false);
  }

  return { isRefetching, refetchQuery };
}
