import { POLL_INTERVAL_MS } from '../../../constants/timing';
import { useNewOrderAlert } from './useNewOrderAlert';
import { useMerchantOrderSummary } from './useMerchantOrderSummary';

/** Polls for new orders. The tab navigator calls it, and stays mounted under every screen. */
export function usePendingOrderCount() {
  const summary = useMerchantOrderSummary({ refetchInterval: POLL_INTERVAL_MS });
  useNewOrderAlert(summary);
  return summary?.counts.Pending ?? 0;
}
