import { useApiQuery } from '../../common/useApiQuery';

export const DASHBOARD_PERIODS = ['today', '7d', '30d'];

export function useDashboard(period, { enabled }) {
  return useApiQuery('/merchant/dashboard', { params: { period }, isPolled: true, enabled });
}
