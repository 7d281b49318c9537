import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ReviewList } from '../../../components/common/reviews/ReviewList';
import { StarFilter } from '../../../components/common/reviews/StarFilter';
import { useMerchantShop } from '../../../hooks/merchant/shop/useMerchantShop';
import { joinDetails } from '../../../utils/formatValues';

function describeRating(t, { ratingAvg, ratingCount }) {
  return joinDetails(
    t('merchantShop.averageRating', { rating: ratingAvg.toFixed(1) }),
    t('merchantShop.reviewCount', { count: ratingCount }),
  );
}

export function MerchantReviewsScreen() {
  const { t } = useTranslation();
  const { data: shop } = useMerchantShop();
  const [stars, setStars] = useState(null);

  const header = (
    <Header
      title={t('merchantShop.reviews')}
      subtitle={shop?.ratingCount > 0 ? describeRating(t, shop) : null}
    >
      <StarFilter value={stars} onChange={setStars} />
    </Header>
  );

  return (
    <Screen header={header}>
      <ReviewList path="/merchant/reviews" stars={stars} />
    </Screen>
  );
}
