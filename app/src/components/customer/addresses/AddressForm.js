import { addressSchema } from '@milepost/rules/schemas/address';
import { useTranslation } from 'react-i18next';
import { useSaveAddress } from '../../../hooks/customer/addresses/useAddresses';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { useRecordForm } from '../../../hooks/customer/records/useRecordForm';
import { CheckboxField } from '../../common/fields/CheckboxField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { RegionField } from '../../common/regions/RegionField';
import { RecordFormLayout } from '../records/RecordFormLayout';
import { AddressPinField } from './AddressPinField';

const EMPTY_ADDRESS = {
  contactName: '',
  contactPhone: '',
  regionCode: null,
  detail: '',
  lat: null,
  lng: null,
  isDefault: false,
};

export function AddressForm({ title, address, canBecomeDefault }) {
  const { t } = useTranslation();
  const { city } = useBrowsingCity();
  const { form, saveValues } = useRecordForm(addressSchema, {
    record: address,
    defaultValues: address ?? EMPTY_ADDRESS,
    savedMessage: t('addresses.saved'),
  });
  const saveAddress = useSaveAddress(form);
  const submitForm = form.handleSubmit((values) => saveValues(saveAddress, values));
  const { control } = form;

  return (
    <RecordFormLayout title={title} isSaving={saveAddress.isPending} onSave={submitForm}>
      <Card>
        <TextField
          control={control}
          name="contactName"
          label={t('addresses.form.contactName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          control={control}
          name="contactPhone"
          label={t('addresses.form.contactPhone')}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card>
        <RegionField
          control={control}
          name="regionCode"
          label={t('addresses.form.region')}
          level="district"
          suggestedCity={city}
        />
        <TextField
          control={control}
          name="detail"
          label={t('addresses.form.detail')}
          placeholder={t('addresses.form.detailPlaceholder')}
          autoComplete="street-address"
        />
        <AddressPinField control={control} suggestedCity={city} />
      </Card>
      {canBecomeDefault && (
        <Card>
          <CheckboxField control={control} name="isDefault" label={t('addresses.form.isDefault')} />
        </Card>
      )}
    </RecordFormLayout>
  );
}
