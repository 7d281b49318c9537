import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getUsableData } from '../../../components/common/feedback/QueryBoundary';
import { QueryFallback } from '../../../components/common/feedback/QueryFallback';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ReviewList } from '../../../components/common/reviews/ReviewList';
import { ShopOfferList } from '../../../components/customer/offers/ShopOfferList';
import { ShopOverview } from '../../../components/customer/shops/ShopOverview';
import { ShopTabs } from '../../../components/customer/shops/ShopTabs';
import { useShop } from '../../../hooks/customer/shops/useShop';

export function ShopDetailScreen({ route }) {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState('offers');
  const shopQuery = useShop(shopId);
  const shop = getUsableData(shopQuery);

  if (!shop) {
    return (
      <Screen header={<Header title={t('common.tabs.Shop')} />} query={shopQuery}>
        <QueryFallback query={shopQuery} />
      </Screen>
    );
  }

  const overview = (
    <ShopOverview shop={shop}>
      <ShopTabs value={tab} onChange={setTab} />
    </ShopOverview>
  );
  return (
    <Screen query={shopQuery}>
      {tab === 'offers' ? (
        <ShopOfferList shopId={shopId} ListHeaderComponent={overview} />
      ) : (
        <ReviewList path={`/shops/${shopId}/reviews`} ListHeaderComponent={overview} />
      )}
    </Screen>
  );
}
