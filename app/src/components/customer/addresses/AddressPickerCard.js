import { useTranslation } from 'react-i18next';
import { ADDRESSES_PATH } from '../../../hooks/customer/addresses/useAddresses';
import { formatAddress, formatPhone, joinDetails } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { RecordPickerCard } from '../records/RecordPickerCard';

function describeAddress(address) {
  return {
    title: joinDetails(address.contactName, formatPhone(address.contactPhone)),
    subtitle: formatAddress(address),
  };
}

function renderAddress(address) {
  const { title, subtitle } = describeAddress(address);
  return (
    <>
      <AppText variant="button">{title}</AppText>
      <AppText variant="caption">{subtitle}</AppText>
    </>
  );
}

/** Chooses or adds an address. */
export function AddressPickerCard({ label, addressId, onChange, error }) {
  const { t } = useTranslation();
  return (
    <RecordPickerCard
      path={ADDRESSES_PATH}
      selectedId={addressId}
      onChange={onChange}
      error={error}
      texts={{ label, choose: t('addresses.choose'), add: t('addresses.add') }}
      formRouteName="AddressForm"
      getOptionProps={describeAddress}
      renderSelection={renderAddress}
    />
  );
}
