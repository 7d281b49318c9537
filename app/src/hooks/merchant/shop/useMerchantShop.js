import { useQuery } from '@tanstack/react-query';
import { api } from '../../../api/httpClient';
import { buildQueryKey } from '../../../api/queryOptions';
import { useScreenRefetch } from '../../common/useScreenRefetch';

export const MERCHANT_SHOP_PATH = '/merchant/shop';

async function fetchMerchantShop({ signal }) {
  try {
    return await api.get(MERCHANT_SHOP_PATH, { signal });
  } catch (error) {
    if (error.code === 'SHOP_NOT_REGISTERED') return null;
    throw error;
  }
}

/** Reads the merchant's shop, and polls it while Submitted. `data` is null until one is registered. */
export function useMerchantShop() {
  const queryKey = buildQueryKey(MERCHANT_SHOP_PATH);
  const query = useQuery({ queryKey, queryFn: fetchMerchantShop });
  useScreenRefetch(queryKey, { isPolled: query.data?.status === 'Submitted' });
  return query;
}
