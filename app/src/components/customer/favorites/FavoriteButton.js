import { useFavorite } from '../../../hooks/customer/favorites/useFavorite';
import { HeartButton } from './HeartButton';

/** The heart of a product, coupon or shop. `variant` is IconButton's. */
export function FavoriteButton({ targetType, targetId, variant }) {
  const { isSaved, toggleFavorite } = useFavorite({ targetType, targetId });
  return <HeartButton isSaved={isSaved} variant={variant} onPress={toggleFavorite} />;
}
