import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getUsableData } from '../../../components/common/feedback/QueryBoundary';
import { QueryFallback } from '../../../components/common/feedback/QueryFallback';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ReviewList } from '../../../components/common/reviews/ReviewList';
import { FavoriteButton } from '../../../components/customer/favorites/FavoriteButton';
import {
  CollapsedHeader,
  isHeroScrolled,
} from '../../../components/customer/offers/CollapsedHeader';
import { ShopOfferList } from '../../../components/customer/offers/ShopOfferList';
import { ShopOverview } from '../../../components/customer/shops/ShopOverview';
import { ShopTabs } from '../../../components/customer/shops/ShopTabs';
import { useShop } from '../../../hooks/customer/shops/useShop';

export function ShopDetailScreen({ route }) {
  const { shopId, carId } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState('offers');
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const shopQuery = useShop(shopId);
  const shop = getUsableData(shopQuery);

  if (!shop) {
    return (
      <Screen header={<Header title={t('shops.detailTitle')} />} query={shopQuery}>
        <QueryFallback query={shopQuery} />
      </Screen>
    );
  }

  function selectTab(nextTab) {
    if (nextTab !== tab) setIsScrolled(false);
    setTab(nextTab);
  }

  function handleScroll(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    setIsScrolled(isHeroScrolled(event));
  }

  // Each tab mounts its own list, which starts at offset 0.
  function restoreScrollOffset() {
    listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false });
  }

  const favoriteButton = <FavoriteButton targetType="shop" targetId={shopId} variant="surface" />;
  const listProps = {
    ListHeaderComponent: (
      <ShopOverview shop={shop} favoriteButton={favoriteButton} isScrolled={isScrolled}>
        <ShopTabs value={tab} onChange={selectTab} />
      </ShopOverview>
    ),
    ref: listRef,
    onScroll: handleScroll,
    onLayout: restoreScrollOffset,
  };
  return (
    <Screen query={shopQuery}>
      {tab === 'offers' ? (
        <ShopOfferList shopId={shopId} carId={carId} {...listProps} />
      ) : (
        <ReviewList path={`/shops/${shopId}/reviews`} {...listProps} />
      )}
      {isScrolled && <CollapsedHeader title={t('shops.detailTitle')} trailing={favoriteButton} />}
    </Screen>
  );
}
