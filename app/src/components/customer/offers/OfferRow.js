import { formatCents } from '@milepost/rules/money';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatDate, getToday } from '../../../utils/formatDates';
import { formatDiscount, formatDistance, joinDetails } from '../../../utils/formatValues';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { RatingLine } from '../../common/display/RatingLine';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { OfferBadges } from './OfferBadges';

function describeCouponConditions(t, { minSpendCents, validFrom, validTo }) {
  return joinDetails(
    minSpendCents > 0
      ? t('offers.coupon.over', { amount: formatCents(minSpendCents) })
      : t('offers.coupon.noMinimum'),
    validFrom > getToday()
      ? t('offers.coupon.from', { date: formatDate(validFrom) })
      : t('offers.coupon.until', { date: formatDate(validTo) }),
  );
}

/**
 * A product or coupon in a list; it opens the offer's page, passing `carId` on. `badge` holds the
 * props of an extra Badge, and `trailing` is a control for the top corner, such as a heart.
 * A shop's own list omits `shop`.
 */
export const OfferRow = memo(function OfferRow({
  offer,
  shop,
  distanceKm = null,
  couponPriceCents = null,
  carId,
  badge,
  isUnavailable = false,
  trailing,
  testID = 'offer-row',
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoupon = offer.offerType === 'coupon';
  const { icon, tone } = KIND_APPEARANCE[isCoupon ? 'coupon' : offer.kind];
  const isDimmed = isUnavailable || offer.lowStock === 0;
  const priceColor = isCoupon ? COLORS.accent : COLORS.text;

  function openOffer() {
    if (isCoupon) navigation.navigate('CouponDetail', { couponId: offer.id, carId });
    else navigation.navigate('ProductDetail', { productId: offer.id, carId });
  }

  return (
    <Card testID={testID} style={styles.card}>
      <Touchable disabled={isUnavailable} onPress={openOffer} style={styles.link}>
        <View style={isDimmed && styles.dimmed}>
          <Thumbnail
            mediaKey={offer.imageKey}
            icon={icon}
            tone={isUnavailable ? 'gray' : tone}
            size={shop ? 84 : 56}
          />
        </View>
        <TextColumn>
          <View style={[styles.titles, trailing && styles.titlesBesideControl]}>
            <AppText
              variant="subheading"
              numberOfLines={2}
              color={isUnavailable ? COLORS.textSecondary : COLORS.text}
            >
              {offer.title}
            </AppText>
            {shop && (
              <AppText variant="caption" numberOfLines={1}>
                {shop.name}
              </AppText>
            )}
          </View>
          {shop && !isUnavailable && (
            <RatingLine shop={shop} detail={distanceKm !== null && formatDistance(distanceKm)} />
          )}
          {!isUnavailable && isCoupon && (
            <AppText variant="caption">{describeCouponConditions(t, offer)}</AppText>
          )}
          <Row canWrap gap="xs">
            <AppText
              variant={isCoupon ? 'heading' : 'price'}
              color={isDimmed ? COLORS.textSecondary : priceColor}
              style={styles.price}
            >
              {isCoupon ? formatDiscount(offer) : formatCents(offer.priceCents)}
            </AppText>
            {badge && <Badge {...badge} />}
            {!isUnavailable && <OfferBadges offer={offer} couponPriceCents={couponPriceCents} />}
          </Row>
        </TextColumn>
      </Touchable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  link: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  dimmed: { opacity: 0.5 },
  titles: { gap: 2 },
  titlesBesideControl: { paddingRight: SPACING.xxl + SPACING.xs },
  price: { flexGrow: 1, maxWidth: '100%' },
  trailing: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
