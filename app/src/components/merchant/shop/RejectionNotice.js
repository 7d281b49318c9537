import { useTranslation } from 'react-i18next';
import { Notice } from '../../common/feedback/Notice';

export function RejectionNotice({ shop }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="red"
      icon="chatbox-ellipses"
      title={t('merchantShop.rejectReason')}
      message={shop.rejectReason}
    />
  );
}
