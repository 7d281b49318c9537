import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMerchantOrderSummary } from '../../../hooks/merchant/orders/useMerchantOrderSummary';
import { Button } from '../../common/controls/Button';
import { SegmentedTabs } from '../../common/controls/SegmentedTabs';
import { SearchField } from '../../common/fields/SearchField';
import { Header } from '../../common/layout/Header';

const TAB_STATUSES = ['Pending', 'Accepted', 'Completed', 'Cancelled'];

/** A search covers every status, so the tabs are hidden while there is `searchText`. */
export function OrdersHeader({ status, onChangeStatus, searchText, onChangeSearchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useMerchantOrderSummary()?.counts;
  const tabs = TAB_STATUSES.map((value) => ({
    value,
    label: t(`common.orderStatuses.${value}`),
    count: counts?.[value],
  }));

  return (
    <Header
      isRoot
      title={t('common.tabs.Orders')}
      trailing={
        <Button
          isCompact
          variant="dark"
          title={t('merchantOrders.redeem.title')}
          onPress={() => navigation.navigate('Redeem')}
          style={styles.redeemButton}
        />
      }
    >
      <SearchField
        value={searchText}
        onChangeText={onChangeSearchText}
        placeholder={t('merchantOrders.searchPlaceholder')}
      />
      {searchText.trim() === '' && (
        <SegmentedTabs options={tabs} value={status} onChange={onChangeStatus} />
      )}
    </Header>
  );
}

// With large text the button wraps instead of squeezing the title.
const styles = StyleSheet.create({ redeemButton: { maxWidth: '55%' } });
