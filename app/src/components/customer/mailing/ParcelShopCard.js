import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../context/LanguageContext';
import { formatDistance, joinDetails } from '../../../utils/formatValues';
import { PickerCard } from '../../common/controls/PickerCard';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Notice } from '../../common/feedback/Notice';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { Row } from '../../common/layout/Row';
import { OptionSheet } from '../../common/overlays/OptionSheet';

const MAX_OPTION_COUNT = 30;

function describeLocation({ distanceKm, address }) {
  return joinDetails(distanceKm !== null && formatDistance(distanceKm), address);
}

/** Sets `shopId` to one of `shops`, which `query` loads for the sender's `city`. */
export function ParcelShopCard({ control, city, query, shops }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'shopId' });
  const [isOpen, setIsOpen] = useState(false);

  if (!city)
    return <Notice tone="gray" icon="storefront" message={t('mailing.shop.needsSender')} />;
  if (!shops) return <QueryFallback query={query} />;
  if (shops.length === 0) {
    return (
      <Notice
        title={t('mailing.shop.noneTitle', { city: city[language] })}
        message={t('mailing.shop.noneMessage')}
      />
    );
  }

  const selectedShop = shops.find((shop) => shop.id === field.value) ?? shops[0];
  const isNearest = selectedShop === shops[0] && selectedShop.distanceKm !== null;
  return (
    <>
      <PickerCard
        label={t('mailing.shop.label')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      >
        <Row canWrap gap="sm">
          <AppText variant="button">{selectedShop.name}</AppText>
          {isNearest && <Badge tone="green" label={t('mailing.shop.nearest')} />}
        </Row>
        <AppText variant="caption">{describeLocation(selectedShop)}</AppText>
      </PickerCard>
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('mailing.shop.label')}
        options={shops
          .slice(0, MAX_OPTION_COUNT)
          .map((shop) => ({ value: shop.id, label: shop.name, subtitle: describeLocation(shop) }))}
        value={selectedShop.id}
        onChange={field.onChange}
      />
    </>
  );
}
