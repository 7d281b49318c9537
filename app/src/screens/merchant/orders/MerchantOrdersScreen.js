import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/feedback/EmptyState';
import { Header } from '../../../components/common/layout/Header';
import { QueryList } from '../../../components/common/layout/QueryList';
import { Screen } from '../../../components/common/layout/Screen';
import { MerchantOrderCard } from '../../../components/merchant/orders/MerchantOrderCard';
import { OrdersHeader } from '../../../components/merchant/orders/OrdersHeader';
import { RejectSheet } from '../../../components/merchant/orders/RejectSheet';
import { ShopRequired } from '../../../components/merchant/shop/ShopRequired';
import { useDebouncedValue } from '../../../hooks/common/useDebouncedValue';
import { useMerchantOrders } from '../../../hooks/merchant/orders/useMerchantOrders';
import { useMerchantShop } from '../../../hooks/merchant/shop/useMerchantShop';

export function MerchantOrdersScreen() {
  const { t } = useTranslation();
  const hasShop = Boolean(useMerchantShop().data);
  const [status, setStatus] = useState('Pending');
  const [searchInput, setSearchInput] = useState('');
  const [rejectSheet, setRejectSheet] = useState(null);
  const searchText = useDebouncedValue(searchInput.trim());
  const query = useMerchantOrders({ status, searchText, enabled: hasShop });
  const listName = searchText ? 'search' : status;

  const header = hasShop ? (
    <OrdersHeader
      status={status}
      onChangeStatus={setStatus}
      searchText={searchInput}
      onChangeSearchText={setSearchInput}
    />
  ) : (
    <Header isRoot title={t('common.tabs.Orders')} />
  );

  return (
    <Screen query={query} header={header}>
      <ShopRequired>
        <QueryList
          key={listName}
          query={query}
          renderItem={({ item }) => (
            <MerchantOrderCard
              order={item}
              onReject={(order) => setRejectSheet({ order, isVisible: true })}
            />
          )}
          emptyState={
            <EmptyState
              icon={searchText ? 'search-outline' : 'receipt-outline'}
              title={t(`merchantOrders.empty.${listName}.title`)}
              message={t(`merchantOrders.empty.${listName}.message`)}
            />
          }
        />
      </ShopRequired>
      {rejectSheet && (
        <RejectSheet
          {...rejectSheet}
          onClose={() => setRejectSheet({ ...rejectSheet, isVisible: false })}
        />
      )}
    </Screen>
  );
}
