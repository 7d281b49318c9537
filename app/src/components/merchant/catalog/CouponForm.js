import { addDaysToDate } from '@milepost/rules/chinaTime';
import { formatCentsForInput } from '@milepost/rules/money';
import { couponFormSchema, FIXED_COUPON_FIELDS } from '@milepost/rules/schemas/coupon';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { getToday } from '../../../utils/formatDates';
import { DateField } from '../../common/fields/DateField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { CatalogForm } from './CatalogForm';
import { CouponTermsFields } from './CouponTermsFields';
import { FixedCouponTerms } from './FixedCouponTerms';

const DEFAULT_VALIDITY_DAYS = 30;

function buildEmptyValues() {
  return {
    title: '',
    type: 'amount',
    value: '',
    minSpendCents: '',
    totalQty: '',
    perUserLimit: '1',
    validFrom: getToday(),
    validTo: addDaysToDate(getToday(), DEFAULT_VALIDITY_DAYS),
  };
}

function buildFormValues(coupon) {
  return {
    title: coupon.title,
    type: coupon.type,
    value: coupon.type === 'amount' ? formatCentsForInput(coupon.value) : String(coupon.value),
    minSpendCents: coupon.minSpendCents > 0 ? formatCentsForInput(coupon.minSpendCents) : '',
    totalQty: String(coupon.totalQty),
    perUserLimit: String(coupon.perUserLimit),
    validFrom: coupon.validFrom,
    validTo: coupon.validTo,
  };
}

/** Edits `coupon`, or creates one when it is undefined. */
export function CouponForm({ coupon }) {
  const { t } = useTranslation();
  const form = useSchemaForm(couponFormSchema, {
    defaultValues: coupon ? buildFormValues(coupon) : buildEmptyValues(),
  });
  const { control, resetField } = form;
  const isClaimed = coupon?.claimedQty > 0;

  // A first claim while the form is open hides the fixed fields, whose edits would block every save.
  useEffect(() => {
    if (!isClaimed) return;
    for (const fieldName of FIXED_COUPON_FIELDS) resetField(fieldName);
  }, [isClaimed, resetField]);

  return (
    <CatalogForm itemType="coupon" item={coupon} form={form}>
      {isClaimed ? <FixedCouponTerms coupon={coupon} /> : <CouponTermsFields control={control} />}
      <Card>
        <TextField
          control={control}
          name="totalQty"
          label={t('catalog.coupon.totalQty')}
          keyboardType="number-pad"
        />
        {!isClaimed && (
          <DateField control={control} name="validFrom" label={t('catalog.coupon.validFrom')} />
        )}
        <DateField
          control={control}
          name="validTo"
          label={t('catalog.coupon.validTo')}
          hint={t('catalog.coupon.validToHint')}
        />
      </Card>
    </CatalogForm>
  );
}
