import { countDaysBetween } from '@milepost/rules/chinaTime';
import { formatCents } from '@milepost/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { formatCouponValidity } from '../../../utils/formatCouponValidity';
import { formatDate, getToday } from '../../../utils/formatDates';
import { formatDiscount } from '../../../utils/formatValues';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

const ENDING_SOON_DAYS = 3;

function getBadgeProps(t, { state, validTo }) {
  if (state !== 'Unused') return { tone: 'gray', label: t(`coupons.states.${state}`) };
  const count = countDaysBetween(getToday(), validTo);
  if (count < 0 || count > ENDING_SOON_DAYS) return null;
  const label = count === 0 ? t('coupons.endsToday') : t('coupons.endsInDays', { count });
  return { tone: 'amber', label };
}

export function UserCouponCard({ userCoupon }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userCouponId, shopId, state, minSpendCents, validTo } = userCoupon;
  const isUnused = state === 'Unused';
  const isUsable = isUnused && userCoupon.validFrom <= getToday();
  const badgeProps = getBadgeProps(t, userCoupon);

  function openShop() {
    if (isUsable) navigation.navigate('OrderConfirm', { shopId, userCouponId });
    else navigation.navigate('ShopDetail', { shopId });
  }

  return (
    <Card testID="user-coupon">
      <Row>
        <Thumbnail icon="ticket" tone={isUnused ? 'accent' : 'gray'} size={56} />
        <TextColumn>
          <AppText variant="subheading">{userCoupon.title}</AppText>
          <AppText variant="caption">{userCoupon.shopName}</AppText>
          <Row canWrap gap="sm">
            <AppText variant="caption">
              {validTo < getToday()
                ? t('coupons.endedOn', { date: formatDate(validTo) })
                : formatCouponValidity(userCoupon)}
            </AppText>
            {badgeProps && <Badge {...badgeProps} />}
          </Row>
        </TextColumn>
      </Row>
      <DashedDivider />
      <Row isSpread canWrap>
        <View accessible style={styles.terms}>
          <AppText variant="heading" color={isUnused ? COLORS.accent : COLORS.textSecondary}>
            {formatDiscount(userCoupon)}
          </AppText>
          <AppText variant="caption">
            {minSpendCents > 0
              ? t('offers.coupon.over', { amount: formatCents(minSpendCents) })
              : t('offers.coupon.noMinimum')}
          </AppText>
        </View>
        <Button
          isCompact
          variant={isUsable ? 'primary' : 'neutral'}
          title={isUsable ? t('coupons.use') : t('coupons.viewShop')}
          onPress={openShop}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ terms: { flexShrink: 1 } });
