import { useTranslation } from 'react-i18next';
import { formatAddress, formatPhone, joinDetails } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { RecordCard } from '../records/RecordCard';

export function AddressCard({ address, onPress, onOpenMenu }) {
  const { t } = useTranslation();
  const hasPin = address.lat !== null;
  return (
    <RecordCard
      heading={<AppText variant="heading">{address.contactName}</AppText>}
      isDefault={address.isDefault}
      menuLabel={t('addresses.menu.open', { name: address.contactName })}
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    >
      <AppText>{formatAddress(address)}</AppText>
      <AppText variant="caption">
        {joinDetails(formatPhone(address.contactPhone), hasPin && t('addresses.pinned'))}
      </AppText>
    </RecordCard>
  );
}
