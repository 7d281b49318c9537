import { MAX_PAGE_SIZE } from '@milepost/rules/limits';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../../api/httpClient';
import { useApiMutation } from '../../common/useApiMutation';
import { useIsOnline } from '../../common/useIsOnline';
import { buildPagedQueryOptions, usePagedQuery } from '../../common/usePagedQuery';
import { sendRecord } from '../records/useSaveRecord';
import { CARS_PATH, useCars } from './useCars';

// The largest page makes years of history readable offline after one request.
const HISTORY_PARAMS = { limit: MAX_PAGE_SIZE };

function getHistoryPath(carId) {
  return `${CARS_PATH}/${carId}/history`;
}

export function useCarHistory(carId, options) {
  return usePagedQuery(getHistoryPath(carId), { params: HISTORY_PARAMS, ...options });
}

/** Keeps every car's history on the device, including that of a car that was never opened. */
export function usePrefetchCarHistories() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const cars = useCars().data?.items;

  useEffect(() => {
    if (!isOnline || !cars) return;
    for (const car of cars) {
      queryClient.prefetchInfiniteQuery(
        buildPagedQueryOptions(getHistoryPath(car.id), HISTORY_PARAMS),
      );
    }
  }, [queryClient, isOnline, cars]);
}

/** `mutate({ id, ...fields })` updates an entry, or creates one when there is no `id`. */
export function useSaveHistoryEntry(carId, form) {
  const path = getHistoryPath(carId);
  return useApiMutation({
    mutationFn: (entry) => sendRecord(path, entry),
    invalidates: [CARS_PATH],
    form,
  });
}

export function useDeleteHistoryEntry(carId) {
  return useApiMutation({
    mutationFn: (entryId) => api.delete(`${getHistoryPath(carId)}/${entryId}`),
    invalidates: [CARS_PATH],
  });
}
