import { api } from '../../../api/httpClient';
import { useApiQuery } from '../../common/useApiQuery';

export const MERCHANT_SHOP_PATH = '/merchant/shop';

async function fetchMerchantShop({ signal }) {
  try {
    return await api.get(MERCHANT_SHOP_PATH, { signal });
  } catch (error) {
    if (error.code === 'SHOP_NOT_REGISTERED') return null;
    throw error;
  }
}

/** Reads the merchant's own shop. `data` is null until one is registered. */
export function useMerchantShop(options) {
  return useApiQuery(MERCHANT_SHOP_PATH, { queryFn: fetchMerchantShop, ...options });
}
