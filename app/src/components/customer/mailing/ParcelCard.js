import { PARCEL_TYPES } from '@milepost/rules/enums';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@milepost/rules/mailing';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../common/fields/SegmentedField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { PickupField } from './PickupField';

export function ParcelCard({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SegmentedField
        control={control}
        name="parcelType"
        label={t('mailing.parcelType')}
        options={PARCEL_TYPES.map((value) => ({ value, label: t(`common.parcelTypes.${value}`) }))}
      />
      <TextField
        control={control}
        name="weightKg"
        label={t('mailing.weight')}
        placeholder={t('mailing.weightPlaceholder', { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG })}
        unit={t('mailing.weightUnit')}
        inputMode="decimal"
      />
      <PickupField control={control} />
      <TextField control={control} name="note" label={t('mailing.note')} isOptional />
    </Card>
  );
}
