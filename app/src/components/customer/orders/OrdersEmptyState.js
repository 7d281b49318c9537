import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common/feedback/EmptyState';

const TAB_ICONS = {
  All: 'receipt-outline',
  Pending: 'time-outline',
  Accepted: 'keypad-outline',
  Completed: 'checkmark-done-outline',
  Cancelled: 'close-circle-outline',
};

export function OrdersEmptyState({ tab, isSearching, onSearchAll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('orders.search.emptyTitle')}
        message={t('orders.search.emptyMessage')}
        action={
          tab === 'All' ? null : { title: t('orders.search.searchAll'), onPress: onSearchAll }
        }
      />
    );
  }
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`orders.empty.${tab}.title`)}
      message={t(`orders.empty.${tab}.message`)}
      action={{
        title: t('orders.empty.action'),
        onPress: () => navigation.navigate('OfferList', {}),
      }}
    />
  );
}
