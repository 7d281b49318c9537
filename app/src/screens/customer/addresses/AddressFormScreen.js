import { useTranslation } from 'react-i18next';
import { AddressForm } from '../../../components/customer/addresses/AddressForm';
import { RecordGate } from '../../../components/customer/records/RecordGate';
import { useAddresses } from '../../../hooks/customer/addresses/useAddresses';
import { hasOtherDefault } from '../../../hooks/customer/records/useOwnedRecords';

export function AddressFormScreen({ route }) {
  const { t } = useTranslation();
  const addressId = route.params?.addressId;
  const addressesQuery = useAddresses();
  const title = addressId ? t('addresses.edit') : t('addresses.add');
  return (
    <RecordGate query={addressesQuery} recordId={addressId} title={title}>
      {(address) => (
        <AddressForm
          title={title}
          address={address}
          canBecomeDefault={hasOtherDefault(addressesQuery, addressId)}
        />
      )}
    </RecordGate>
  );
}
