import { useApiQuery } from '../../common/useApiQuery';

export const ORDER_SUMMARY_PATH = '/orders/summary';

/** Pinned, because the saved summary holds the redemption codes that must open offline. */
export const ORDER_SUMMARY_META = {
  isPinned: true,
  truncateData: (summary, maxRowCount) => ({
    ...summary,
    openOrders: summary.openOrders.slice(0, maxRowCount),
  }),
};

/** Reads `{ counts, openOrders, shopUpdates }` for a screen. `useOrderPolling` keeps it current. */
export function useOrderSummary() {
  return useApiQuery(ORDER_SUMMARY_PATH, { meta: ORDER_SUMMARY_META });
}
