import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../components/FieldError';
import { QueryBoundary } from '../components/QueryBoundary';
import { OfferSearch } from './OfferSearch';
import { useCitiesWithShops } from './queries';

/** Displays the linked offer, or the search that chooses one. */
export function OfferField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'linkOffer' });
  const citiesQuery = useCitiesWithShops();

  if (field.value) {
    return (
      <div className="row spread">
        <div>
          <strong>{field.value.title}</strong>
          <small>{t(`news.link.offerTypes.${field.value.type}`)}</small>
        </div>
        <button type="button" className="button link" onClick={() => field.onChange(null)}>
          {t('news.link.change')}
        </button>
      </div>
    );
  }

  return (
    <>
      <FieldError error={fieldState.error} />
      <QueryBoundary query={citiesQuery}>
        {({ items }) =>
          items.length > 0 ? (
            <OfferSearch cityCodes={items.map((item) => item.cityCode)} onSelect={field.onChange} />
          ) : (
            <small>{t('news.link.noCities')}</small>
          )
        }
      </QueryBoundary>
    </>
  );
}
