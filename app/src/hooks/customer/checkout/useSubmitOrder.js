import { isOrderOpen } from '@milepost/rules/orderStates';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/httpClient';
import { deleteDraft } from '../../../store/draftsSlice';
import { hideToast, showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { useIdempotencyKey } from '../../common/useIdempotencyKey';
import { insertCachedOrder } from '../orders/orderCache';

/** `isEarlierOrder` means that the key in `headers` had already placed an order with another body. */
async function postOrder(path, body, headers) {
  try {
    return { order: await api.post(path, body, { headers }), isEarlierOrder: false };
  } catch (error) {
    if (error.code !== 'ORDER_KEY_REUSED') throw error;
    return { order: await api.get(`/orders/${error.details.orderId}`), isEarlierOrder: true };
  }
}

/**
 * `mutate(body)` places an order at `path`, deletes the draft and opens the order. A retry after a
 * lost reply opens the order that was placed. `isUnconfirmed` means that no reply arrived.
 */
export function useSubmitOrder({ path, draftKey, form, invalidates = [] }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { prepareKeyHeaders, clearKey } = useIdempotencyKey();

  const mutation = useApiMutation({
    async mutationFn(body) {
      const placement = await postOrder(path, body, await prepareKeyHeaders(draftKey));
      if (isOrderOpen(placement.order)) return placement;
      // The key's order has been closed since, so this request is for a new one.
      clearKey(draftKey);
      return postOrder(path, body, await prepareKeyHeaders(draftKey));
    },
    onSuccess({ order }) {
      clearKey(draftKey);
      dispatch(deleteDraft(draftKey));
      insertCachedOrder(queryClient, order);
    },
    invalidates: ['/orders', '/me/coupons', ...invalidates],
    form,
  });

  function openOrder({ order, isEarlierOrder }) {
    if (isEarlierOrder) showToast(t('checkout.alreadyPlaced'));
    else hideToast();
    navigation.popTo('Tabs', { screen: 'Orders' });
    navigation.navigate('OrderDetail', { orderId: order.id });
  }

  return {
    ...mutation,
    mutate: (body) => mutation.mutate(body, { onSuccess: openOrder }),
    isUnconfirmed: mutation.isError && mutation.error.status === undefined,
  };
}
