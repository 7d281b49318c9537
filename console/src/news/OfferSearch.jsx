import { findCity } from '@milepost/rules/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../components/QueryBoundary';
import { OfferMatches } from './OfferMatches';
import { useCityOffers } from './queries';

export function OfferSearch({ cityCodes, onSelect }) {
  const { t, i18n } = useTranslation();
  const [cityCode, setCityCode] = useState(cityCodes[0]);
  const [searchText, setSearchText] = useState('');
  const offersQuery = useCityOffers(cityCode);

  return (
    <div className="field">
      <select
        aria-label={t('news.link.city')}
        value={cityCode}
        onChange={(event) => setCityCode(event.target.value)}
      >
        {cityCodes.map((code) => (
          <option key={code} value={code}>
            {findCity(code)[i18n.language]}
          </option>
        ))}
      </select>
      <input
        type="search"
        aria-label={t('news.link.search')}
        placeholder={t('news.link.search')}
        value={searchText}
        onChange={(event) => setSearchText(event.target.value)}
      />
      <QueryBoundary query={offersQuery}>
        {(offerList) => (
          <OfferMatches offerList={offerList} searchText={searchText} onSelect={onSelect} />
        )}
      </QueryBoundary>
    </div>
  );
}
