import { COUPON_TYPES } from '@milepost/rules/enums';
import { percentInputSchema } from '@milepost/rules/schemas/coupon';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDiscount } from '../../../utils/formatValues';
import { SegmentedField } from '../../common/fields/SegmentedField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';

// Chinese names a discount by the share left to pay, so the hint shows how the typed value reads.
function getPercentHint(t, valueText) {
  const { success, data: value } = percentInputSchema.safeParse(valueText);
  if (!success) return t('catalog.coupon.percentHint');
  return t('catalog.coupon.percentPreview', {
    value,
    discount: formatDiscount({ type: 'percent', value }),
  });
}

/** The fields that become fixed with a coupon's first claim, apart from its start date. */
export function CouponTermsFields({ control }) {
  const { t } = useTranslation();
  const [type, valueText] = useWatch({ control, name: ['type', 'value'] });
  const valueProps =
    type === 'percent'
      ? { unit: '%', keyboardType: 'number-pad', hint: getPercentHint(t, valueText) }
      : { unit: t('catalog.yuan'), keyboardType: 'decimal-pad' };

  return (
    <Card>
      <TextField control={control} name="title" label={t('catalog.coupon.title')} />
      <SegmentedField
        control={control}
        name="type"
        label={t('catalog.coupon.type')}
        options={COUPON_TYPES.map((value) => ({
          value,
          label: t(`catalog.coupon.types.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="value"
        label={t(`catalog.coupon.values.${type}`)}
        {...valueProps}
      />
      <TextField
        control={control}
        name="minSpendCents"
        label={t('catalog.coupon.minSpend')}
        placeholder={t('catalog.coupon.noMinSpend')}
        unit={t('catalog.yuan')}
        keyboardType="decimal-pad"
        isOptional
      />
      <TextField
        control={control}
        name="perUserLimit"
        label={t('catalog.coupon.perUserLimit')}
        keyboardType="number-pad"
      />
    </Card>
  );
}
