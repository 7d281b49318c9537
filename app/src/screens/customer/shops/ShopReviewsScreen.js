import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ReviewList } from '../../../components/common/reviews/ReviewList';
import { StarFilter } from '../../../components/common/reviews/StarFilter';
import { useShop } from '../../../hooks/customer/shops/useShop';

export function ShopReviewsScreen({ route }) {
  const { shopId } = route.params;
  const { t } = useTranslation();
  const shopQuery = useShop(shopId);
  const [stars, setStars] = useState(null);
  return (
    <Screen
      header={
        <Header title={t('reviews.title')} subtitle={shopQuery.data?.name}>
          <StarFilter value={stars} onChange={setStars} />
        </Header>
      }
    >
      <ReviewList path={`/shops/${shopId}/reviews`} stars={stars} />
    </Screen>
  );
}
