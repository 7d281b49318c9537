import { useTranslation } from 'react-i18next';
import { getMediaUrl } from '../api/httpClient';
import { QueryBoundary } from '../components/QueryBoundary';
import { DecisionHistory } from './DecisionHistory';
import { LicencePhoto } from './LicencePhoto';
import { Photo } from './Photo';
import { useRegistration } from './queries';
import { RegistrationHeader } from './RegistrationHeader';
import { ShopDetails } from './ShopDetails';

export function RegistrationDetail({ shopId }) {
  const { t } = useTranslation();
  const query = useRegistration(shopId);
  return (
    <QueryBoundary query={query}>
      {(shop) => (
        <>
          <RegistrationHeader shop={shop} />
          {Object.keys(shop.licenceFlags)
            .filter((flag) => shop.licenceFlags[flag])
            .map((flag) => (
              <p key={flag} className="notice tone-amber">
                {t(`registrations.flags.${flag}`)}
              </p>
            ))}
          <ShopDetails shop={shop} />
          <h3>{t('registrations.photos')}</h3>
          <div className="photos">
            <LicencePhoto mediaKey={shop.licencePhotoKey} licenceNo={shop.licenceNo} />
            {shop.photoKeys.map((mediaKey, index) => (
              <Photo
                key={mediaKey}
                label={t('registrations.storefrontPhoto', { number: index + 1 })}
                url={getMediaUrl(mediaKey)}
                thumbnailUrl={getMediaUrl(mediaKey, 'thumb')}
              />
            ))}
          </div>
          {shop.decisions.length > 0 && <DecisionHistory decisions={shop.decisions} />}
        </>
      )}
    </QueryBoundary>
  );
}
