import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { buildQueryOptions } from '../../../api/queryOptions';
import { showErrorToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';

/** Resolves to the product as it is now, or to null when it is no longer listed. */
async function fetchListedProduct(queryClient, productId) {
  try {
    const queryOptions = buildQueryOptions(`/products/${productId}`);
    return await queryClient.fetchQuery({ ...queryOptions, staleTime: 0 });
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

/** `repeatOrder(order)` opens Order confirm at the current price, or says why it cannot. */
export function useReorder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutation = useApiMutation({
    mutationFn: (order) => fetchListedProduct(queryClient, order.productId),
  });

  function openOrderConfirm(product, order) {
    const { title } = order.item;
    if (!product) {
      showErrorToast(t('orders.reorder.unavailable', { title }));
    } else if (product.stock === 0) {
      showErrorToast(t('orders.reorder.soldOut', { title }));
    } else if (navigation.isFocused()) {
      navigation.navigate('OrderConfirm', {
        productId: product.id,
        qty: Math.min(order.qty, product.stock),
        carId: order.carId ?? undefined,
        addressId: order.addressId ?? undefined,
      });
    }
  }

  function repeatOrder(order) {
    if (order.mailing) navigation.navigate('Mailing');
    else mutation.mutate(order, { onSuccess: openOrderConfirm });
  }

  return { repeatOrder, pendingOrderId: mutation.isPending ? mutation.variables.id : null };
}
