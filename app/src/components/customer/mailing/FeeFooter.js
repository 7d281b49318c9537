import { calculateMailingFeeCents, MIN_WEIGHT_KG } from '@milepost/rules/mailing';
import { weightKgSchema } from '@milepost/rules/schemas/mailing';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footer } from '../../common/layout/Footer';

/** Displays the estimated fee, or the minimum fee until the weight is valid. */
export function FeeFooter({ control, children }) {
  const { t } = useTranslation();
  const [parcelType, weightText] = useWatch({ control, name: ['parcelType', 'weightKg'] });
  const weightKg = weightKgSchema.safeParse(weightText).data;
  return (
    <Footer
      amountLabel={weightKg ? t('mailing.estimatedFee') : t('mailing.minimumFee')}
      amountCents={calculateMailingFeeCents({ parcelType, weightKg: weightKg ?? MIN_WEIGHT_KG })}
    >
      {children}
    </Footer>
  );
}
