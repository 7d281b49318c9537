import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { COLORS } from '../../../constants/theme';
import { formatDate, getToday } from '../../../utils/formatDates';
import { formatCouponTerms } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

export function CouponSummary({ coupon }) {
  const { t } = useTranslation();
  const endDate = formatDate(coupon.validTo);
  return (
    <Row>
      <Thumbnail {...KIND_APPEARANCE.coupon} />
      <TextColumn>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {coupon.title}
        </AppText>
        <AppText variant="button" color={COLORS.accent}>
          {formatCouponTerms(coupon)}
        </AppText>
        <AppText variant="caption">
          {t('catalog.coupon.claims', {
            claimedQty: formatInteger(coupon.claimedQty),
            totalQty: formatInteger(coupon.totalQty),
          })}
        </AppText>
        {coupon.validTo < getToday() ? (
          <AppText variant="caption" color={COLORS.danger}>
            {t('catalog.coupon.ended', { endDate })}
          </AppText>
        ) : (
          <AppText variant="caption">{t('catalog.coupon.until', { endDate })}</AppText>
        )}
      </TextColumn>
    </Row>
  );
}
