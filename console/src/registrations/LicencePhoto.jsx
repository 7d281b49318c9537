import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../components/QueryBoundary';
import { Photo } from './Photo';
import { useLicencePhoto } from './queries';

/** The full-size view shows `licenceNo`, for comparison with the photo. */
export function LicencePhoto({ mediaKey, licenceNo }) {
  const { t } = useTranslation();
  const query = useLicencePhoto(mediaKey);
  const [url, setUrl] = useState(null);
  const label = t('registrations.licencePhoto');

  useEffect(() => {
    if (!query.data) return undefined;
    const objectUrl = URL.createObjectURL(query.data);
    setUrl(objectUrl);
    return () => {
      setUrl(null);
      URL.revokeObjectURL(objectUrl);
    };
  }, [query.data]);

  return (
    <QueryBoundary query={query}>
      {() => <Photo label={label} dialogTitle={`${label} · ${licenceNo}`} url={url} />}
    </QueryBoundary>
  );
}
