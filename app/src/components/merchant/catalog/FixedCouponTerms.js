import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { formatDate } from '../../../utils/formatDates';
import { formatCouponTerms } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { DetailRow } from '../../common/display/DetailRow';
import { Notice } from '../../common/feedback/Notice';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';

export function FixedCouponTerms({ coupon }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        icon="lock-closed"
        title={t('catalog.coupon.fixedTitle')}
        message={t('catalog.coupon.fixedMessage')}
      />
      <Card>
        <AppText variant="subheading">{coupon.title}</AppText>
        <AppText variant="heading" color={COLORS.accent}>
          {formatCouponTerms(coupon)}
        </AppText>
        <DashedDivider />
        <DetailRow
          label={t('catalog.coupon.claimedQty')}
          value={formatInteger(coupon.claimedQty)}
        />
        <DetailRow
          label={t('catalog.coupon.perUserLimit')}
          value={formatInteger(coupon.perUserLimit)}
        />
        <DetailRow label={t('catalog.coupon.validFrom')} value={formatDate(coupon.validFrom)} />
      </Card>
    </>
  );
}
