import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../api/httpClient';
import { queryClient, SNAPSHOT_QUERY_OPTIONS } from '../api/queryClient';

export const REGISTRATIONS_PATH = '/admin/shops';

/** A background refetch could replace the version under review, so there is none. */
export function useRegistration(shopId) {
  const path = `${REGISTRATIONS_PATH}/${shopId}`;
  return useQuery({ queryKey: [path], queryFn: () => api.get(path), ...SNAPSHOT_QUERY_OPTIONS });
}

/** `mutate({ action, reason? })` approves or rejects the displayed version of `shop`. */
export function useDecision(shop) {
  const path = `${REGISTRATIONS_PATH}/${shop.id}`;
  return useMutation({
    mutationFn: ({ action, reason }) =>
      api.post(`${path}/${action}`, { version: shop.version, reason }),
    onSuccess: (decidedShop) => queryClient.setQueryData([path], decidedShop),
    async onError(error) {
      if (isStaleVersionError(error)) await queryClient.refetchQueries({ queryKey: [path] });
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: [REGISTRATIONS_PATH] });
    },
  });
}

export function isStaleVersionError(error) {
  return error.code === 'SHOP_VERSION_CHANGED';
}

/** Reads the photo as a Blob, because an img element cannot send the access token. */
export function useLicencePhoto(mediaKey) {
  const path = `/media/${mediaKey}`;
  return useQuery({
    queryKey: [path],
    queryFn: () => api.get(path, { responseType: 'blob' }),
    ...SNAPSHOT_QUERY_OPTIONS,
  });
}
