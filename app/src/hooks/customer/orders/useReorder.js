import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { buildQueryOptions } from '../../../api/queryOptions';
import { showErrorToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { ADDRESSES_PATH } from '../addresses/useAddresses';
import { fetchOwnedRecords } from '../records/useOwnedRecords';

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

/** An order keeps a `snapshot` without an ID. Returns null if the address was edited or deleted. */
function findAddressId(addresses, snapshot) {
  const matchesSnapshot = (address) =>
    Object.entries(snapshot).every(([fieldName, value]) => address[fieldName] === value);
  return addresses.find(matchesSnapshot)?.id ?? null;
}

function buildMailingValues({ shopId, mailing }, addresses) {
  return {
    shopId,
    senderAddressId: findAddressId(addresses, mailing.sender),
    recipientAddressId: findAddressId(addresses, mailing.recipient),
    parcelType: mailing.parcelType,
    weightKg: String(mailing.weightKg),
  };
}

/** `repeatOrder(order)` opens Order confirm or Mailing filled from `order`, or says why it cannot. */
export function useReorder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutation = useApiMutation({
    mutationFn: (order) =>
      order.mailing
        ? fetchOwnedRecords(queryClient, ADDRESSES_PATH)
        : fetchListedProduct(queryClient, order.productId),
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

  function openMailing(addresses, order) {
    if (!navigation.isFocused()) return;
    navigation.navigate('Mailing', {
      draftKey: `mailing:${order.id}`,
      initialValues: buildMailingValues(order, addresses),
    });
  }

  function repeatOrder(order) {
    mutation.mutate(order, { onSuccess: order.mailing ? openMailing : openOrderConfirm });
  }

  return { repeatOrder, pendingOrderId: mutation.isPending ? mutation.variables.id : null };
}
