import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatPhone } from '../../../utils/formatValues';
import { showErrorToast } from '../../../utils/toasts';
import { IconButton } from './IconButton';

export function CallButton({ phone, name }) {
  const { t } = useTranslation();

  function dialPhone() {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showErrorToast(t('common.call.failed', { phone: formatPhone(phone) })),
    );
  }

  return <IconButton icon="call" label={t('common.call.label', { name })} onPress={dialPhone} />;
}
