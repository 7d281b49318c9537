import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { replaceCachedRecord } from '../../../api/cachedRecords';
import { api } from '../../../api/httpClient';
import { deleteDraft } from '../../../store/draftsSlice';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { ORDER_DEPENDENT_PATHS, ORDERS_PATH } from './orderPaths';

/**
 * `action` is accept, reject, complete or fee, and `mutate({ orderId, ...body })` performs it. A
 * success shows the text of `toastKey` and deletes the draft at `draftKey`; both are optional.
 */
export function useOrderAction(action, { form, toastKey, draftKey } = {}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ orderId, ...body }) => api.post(`${ORDERS_PATH}/${orderId}/${action}`, body),
    onSuccess(order) {
      replaceCachedRecord(queryClient, ORDERS_PATH, order);
      if (draftKey) dispatch(deleteDraft(draftKey));
      if (toastKey) showToast(t(toastKey));
    },
    invalidates: ORDER_DEPENDENT_PATHS,
    form,
  });
}
