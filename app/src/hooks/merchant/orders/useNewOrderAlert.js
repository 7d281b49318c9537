import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { invalidatePaths } from '../../../api/queryOptions';
import { showToast } from '../../../utils/toasts';
import { ORDER_DEPENDENT_PATHS } from './orderPaths';

/** Vibrates and shows a toast when `summary` names a Pending order newer than any seen before. */
export function useNewOrderAlert(summary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const latestSeenMsRef = useRef(null);

  useEffect(() => {
    if (!summary) return;
    const { newestPending } = summary;
    const createdAtMs = newestPending ? Date.parse(newestPending.createdAt) : 0;
    latestSeenMsRef.current ??= createdAtMs;
    if (createdAtMs <= latestSeenMsRef.current) return;

    latestSeenMsRef.current = createdAtMs;
    invalidatePaths(queryClient, ORDER_DEPENDENT_PATHS);
    Vibration.vibrate();
    showToast(t('merchantOrders.newOrder'), {
      label: t('merchantOrders.view'),
      onPress: () => navigation.push('MerchantOrderDetail', { orderId: newestPending.id }),
    });
  }, [summary, navigation, queryClient, t]);
}
