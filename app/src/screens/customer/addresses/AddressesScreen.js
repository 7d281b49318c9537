import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/feedback/EmptyState';
import { AddressCard } from '../../../components/customer/addresses/AddressCard';
import { RecordList } from '../../../components/customer/records/RecordList';
import { RecordMenuSheet } from '../../../components/customer/records/RecordMenuSheet';
import { ADDRESSES_PATH, useAddresses } from '../../../hooks/customer/addresses/useAddresses';
import { useItemMenu } from '../../../hooks/customer/records/useItemMenu';

export function AddressesScreen({ navigation }) {
  const { t } = useTranslation();
  const addressesQuery = useAddresses();
  const { menuItem, openMenu, sheetProps } = useItemMenu();
  const editAddress = ({ id }) => navigation.navigate('AddressForm', { addressId: id });

  return (
    <RecordList
      title={t('addresses.title')}
      query={addressesQuery}
      addTitle={t('addresses.add')}
      onAdd={() => navigation.navigate('AddressForm')}
      renderItem={({ item: address }) => (
        <AddressCard
          address={address}
          onPress={() => editAddress(address)}
          onOpenMenu={() => openMenu(address)}
        />
      )}
      emptyState={
        <EmptyState
          icon="location-outline"
          title={t('addresses.empty.title')}
          message={t('addresses.empty.message')}
        />
      }
    >
      {menuItem && (
        <RecordMenuSheet
          path={ADDRESSES_PATH}
          record={menuItem}
          title={menuItem.contactName}
          keyPrefix="addresses.menu"
          onEdit={() => editAddress(menuItem)}
          {...sheetProps}
        />
      )}
    </RecordList>
  );
}
