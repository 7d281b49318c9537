import { formatCents } from '@milepost/rules/money';
import { normalizeSearchText } from '@milepost/rules/text';
import { useTranslation } from 'react-i18next';

const MAX_MATCH_COUNT = 20;

export function OfferMatches({ offerList, searchText, onSelect }) {
  const { t } = useTranslation();
  const shopNamesById = new Map(offerList.shops.map((shop) => [shop.id, shop.name]));
  const normalizedText = normalizeSearchText(searchText);
  const matches = offerList.items.filter(({ title, shopId }) =>
    normalizeSearchText(`${title} ${shopNamesById.get(shopId)}`).includes(normalizedText),
  );

  if (matches.length === 0) return <small>{t('news.link.noMatches')}</small>;
  return (
    <>
      <ul className="list offer-matches">
        {matches.slice(0, MAX_MATCH_COUNT).map(({ offerType, id, title, shopId, priceCents }) => (
          <li key={id}>
            <button
              type="button"
              className="option"
              onClick={() => onSelect({ type: offerType, id, title })}
            >
              <strong>{title}</strong>
              <small>
                {shopNamesById.get(shopId)} ·{' '}
                {offerType === 'coupon'
                  ? t('news.link.offerTypes.coupon')
                  : formatCents(priceCents)}
              </small>
            </button>
          </li>
        ))}
      </ul>
      {matches.length > MAX_MATCH_COUNT && (
        <small>
          {t('news.link.moreMatches', { shownCount: MAX_MATCH_COUNT, matchCount: matches.length })}
        </small>
      )}
    </>
  );
}
