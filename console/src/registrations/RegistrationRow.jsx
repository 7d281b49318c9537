import { findCity } from '@milepost/rules/regions';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { formatTimestamp } from '../utils/formatTimestamp';

export function RegistrationRow({ shop, isSelected }) {
  const { t, i18n } = useTranslation();
  const isFlagged = Object.values(shop.licenceFlags).includes(true);
  return (
    <Link
      to={`/registrations/${shop.id}?status=${shop.status}`}
      className="option"
      aria-current={isSelected}
    >
      <strong>{shop.name}</strong>
      <small>
        {findCity(shop.cityCode)[i18n.language]} · {formatTimestamp(shop.submittedAt)}
      </small>
      {isFlagged && <span className="badge tone-amber">{t('registrations.checkLicence')}</span>}
    </Link>
  );
}
