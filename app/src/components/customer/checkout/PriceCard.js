import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { DetailRow } from '../../common/display/DetailRow';
import { IconLine } from '../../common/display/IconLine';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';

export function PriceCard({ quote, fulfilment }) {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow
        label={t('checkout.subtotal')}
        value={formatCents(quote.subtotalCents)}
        valueVariant="priceSmall"
      />
      {quote.coupon && (
        <DetailRow
          label={t('checkout.coupon.label')}
          value={`−${formatCents(quote.discountCents)}`}
          valueVariant="priceSmall"
          valueColor={COLORS.accent}
        />
      )}
      <DashedDivider />
      <IconLine icon="wallet-outline" text={t(`checkout.payment.${fulfilment}`)} />
      <IconLine icon="call-outline" text={t('checkout.phoneShared')} />
    </Card>
  );
}
