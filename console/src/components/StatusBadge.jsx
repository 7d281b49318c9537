import { useTranslation } from 'react-i18next';

const STATUS_TONES = {
  Submitted: 'amber',
  Approved: 'green',
  Rejected: 'red',
  Scheduled: 'indigo',
  Published: 'green',
  Withdrawn: 'gray',
};

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <span className={`badge tone-${STATUS_TONES[status]}`}>{t(`statuses.${status}`)}</span>;
}
