import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/httpClient';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { cacheOrder, ORDERS_PATH } from './orderCache';

/**
 * `action` is accept, reject, complete or fee. `mutate({ orderId, ...body })` performs it, and shows
 * the text of `toastKey`, if any.
 */
export function useOrderAction(action, { form, toastKey } = {}) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ orderId, ...body }) => api.post(`${ORDERS_PATH}/${orderId}/${action}`, body),
    onSuccess(order) {
      cacheOrder(queryClient, order);
      if (toastKey) showToast(t(toastKey));
    },
    invalidates: [ORDERS_PATH, '/merchant/dashboard', '/merchant/products'],
    form,
  });
}
