import { formatCoordinates } from '@milepost/rules/coordinates';
import { findCity } from '@milepost/rules/regions';
import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../utils/formatTimestamp';

export function ShopDetails({ shop }) {
  const { t, i18n } = useTranslation();
  const details = {
    licenceNo: shop.licenceNo,
    category: t(`shopCategories.${shop.category}`),
    hours: shop.hours,
    city: findCity(shop.cityCode)[i18n.language],
    address: shop.address,
    pin: formatCoordinates(shop),
    phone: shop.phone,
    ownerPhone: shop.ownerPhone,
    submittedAt: formatTimestamp(shop.submittedAt),
  };
  return (
    <dl className="details">
      {Object.entries(details).map(([name, value]) => (
        <div key={name}>
          <dt>{t(`registrations.details.${name}`)}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
