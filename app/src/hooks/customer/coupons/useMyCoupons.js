import { usePagedQuery } from '../../common/usePagedQuery';

/** Reads the account's coupons in `state`: Unused, Used or Expired. */
export function useMyCoupons(state) {
  return usePagedQuery('/me/coupons', { params: { state } });
}
