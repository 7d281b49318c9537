import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/controls/Button';
import { Chips } from '../../../components/common/controls/Chips';
import { SegmentedTabs } from '../../../components/common/controls/SegmentedTabs';
import { EmptyState } from '../../../components/common/feedback/EmptyState';
import { Notice } from '../../../components/common/feedback/Notice';
import { Header } from '../../../components/common/layout/Header';
import { QueryList } from '../../../components/common/layout/QueryList';
import { Screen } from '../../../components/common/layout/Screen';
import { CatalogRow } from '../../../components/merchant/catalog/CatalogRow';
import { ShopRequired } from '../../../components/merchant/shop/ShopRequired';
import { useCatalogItems } from '../../../hooks/merchant/catalog/useCatalogItems';
import { useToggleListing } from '../../../hooks/merchant/catalog/useToggleListing';
import { useMerchantShop } from '../../../hooks/merchant/shop/useMerchantShop';

const ITEM_TYPES = ['product', 'coupon'];
const STATUS_FILTERS = ['Published', 'Draft', 'Delisted'];

/** The filters are route params, so that a form can return to the list that has its item. */
export function CatalogScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { itemType = 'product', status = 'Published', createdItemId } = route.params ?? {};
  const { data: shop } = useMerchantShop();
  const itemsQuery = useCatalogItems(itemType, status, { enabled: Boolean(shop) });
  const { toggleListing, pendingItemId } = useToggleListing(itemType);
  const isHiddenFromCustomers = status === 'Published' && shop?.status !== 'Approved';

  function openForm(itemId) {
    if (itemType === 'product') navigation.navigate('ProductForm', { productId: itemId });
    else navigation.navigate('CouponForm', { couponId: itemId });
  }

  const addButton = (
    <Button
      isCompact
      icon="add"
      title={t('catalog.add')}
      label={t(`catalog.${itemType}.add`)}
      onPress={openForm}
    />
  );
  const header = (
    <Header isRoot title={t('catalog.title')} trailing={shop && addButton}>
      {shop && (
        <>
          <SegmentedTabs
            options={ITEM_TYPES.map((value) => ({ value, label: t(`catalog.${value}.tab`) }))}
            value={itemType}
            onChange={(value) => navigation.setParams({ itemType: value })}
          />
          <Chips
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: t(`catalog.statuses.${value}`),
            }))}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        </>
      )}
    </Header>
  );

  return (
    <Screen header={header} query={shop ? itemsQuery : undefined}>
      <ShopRequired>
        <QueryList
          // A new key scrolls back to the top, where a created item appears.
          key={`${itemType}-${status}-${createdItemId}`}
          query={itemsQuery}
          ListHeaderComponent={
            isHiddenFromCustomers ? <Notice message={t('catalog.shopHidden')} /> : null
          }
          emptyState={
            <EmptyState
              icon="pricetags-outline"
              title={t(`catalog.empty.${status}.title`)}
              message={t(`catalog.empty.${status}.message`)}
            />
          }
          renderItem={({ item }) => (
            <CatalogRow
              itemType={itemType}
              item={item}
              isPending={item.id === pendingItemId}
              onEdit={() => openForm(item.id)}
              onToggleListing={() => toggleListing(item)}
            />
          )}
        />
      </ShopRequired>
    </Screen>
  );
}
