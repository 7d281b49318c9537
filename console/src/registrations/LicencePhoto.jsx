import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../components/QueryBoundary';
import { Photo } from './Photo';
import { useLicencePhoto } from './queries';

export function LicencePhoto({ mediaKey }) {
  const { t } = useTranslation();
  const query = useLicencePhoto(mediaKey);
  const [url, setUrl] = useState(null);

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
      {() => <Photo label={t('registrations.licencePhoto')} url={url} />}
    </QueryBoundary>
  );
}
