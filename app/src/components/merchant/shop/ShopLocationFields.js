import { findCity } from '@milepost/rules/regions';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/display/AppText';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { PinField } from '../../common/pin/PinField';
import { RegionField } from '../../common/regions/RegionField';

export function ShopLocationFields({ control }) {
  const { t } = useTranslation();
  const cityCode = useWatch({ control, name: 'cityCode' });
  const { field: pinField, fieldState: pinState } = useController({ control, name: 'pin' });
  return (
    <Card>
      <AppText variant="label">{t('merchantShop.sections.location')}</AppText>
      <RegionField
        control={control}
        name="cityCode"
        level="city"
        label={t('merchantShop.fields.city')}
      />
      <TextField
        control={control}
        name="address"
        label={t('merchantShop.fields.address')}
        placeholder={t('merchantShop.fields.addressPlaceholder')}
      />
      <PinField
        label={t('merchantShop.fields.pin')}
        pin={pinField.value}
        onChange={pinField.onChange}
        center={findCity(cityCode)}
        error={pinState.error?.message}
      />
    </Card>
  );
}
