import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { ShopCard } from '../shops/ShopCard';
import { LatestReviews } from './LatestReviews';

export function OfferShopSection({ shop, carId }) {
  const { getDistanceKm } = useBrowsingCity();
  return (
    <>
      <ShopCard shop={shop} distanceKm={getDistanceKm(shop)} carId={carId} />
      {shop.ratingCount > 0 && <LatestReviews shopId={shop.id} />}
    </>
  );
}
