import { useBrowsingCity } from './useBrowsingCity';
import { useCitiesWithShops } from './useCitiesWithShops';

/** Given the result of useCityOffers, returns whether there is no shop in or near the city. */
export function useIsCityEmpty({ query, shopsById }) {
  const { city } = useBrowsingCity();
  const hasShops = useCitiesWithShops().some(({ code }) => code === city?.code);
  return query.data !== undefined && shopsById.size === 0 && !hasShops;
}
