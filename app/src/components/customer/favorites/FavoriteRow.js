import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { OfferRow } from '../offers/OfferRow';
import { ShopRow } from '../shops/ShopRow';
import { HeartButton } from './HeartButton';

function getOfferBadge(t, { available, offer, savedPriceCents }) {
  if (!available) return { tone: 'gray', label: t('common.errors.notFoundTitle') };
  if (savedPriceCents === null || savedPriceCents <= offer.priceCents) return null;
  const amount = formatCents(savedPriceCents - offer.priceCents);
  return { tone: 'green', label: t('favorites.priceDrop', { amount }) };
}

export function FavoriteRow({ favorite, distanceKm, onRemove }) {
  const { t } = useTranslation();
  const rowProps = {
    shop: favorite.shop,
    distanceKm,
    isUnavailable: !favorite.available,
    trailing: <HeartButton isSaved variant="plain" onPress={onRemove} />,
  };
  if (favorite.targetType === 'shop') return <ShopRow {...rowProps} />;
  return <OfferRow offer={favorite.offer} badge={getOfferBadge(t, favorite)} {...rowProps} />;
}
