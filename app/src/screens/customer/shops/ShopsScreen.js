import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../../components/common/controls/SegmentedTabs';
import { QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { CityButton } from '../../../components/customer/city/CityButton';
import { CityGate } from '../../../components/customer/city/CityGate';
import { ShopResults } from '../../../components/customer/shops/ShopResults';
import { useMapView } from '../../../context/MapViewContext';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { useCityShops } from '../../../hooks/customer/shops/useCityShops';

const VIEWS = ['map', 'list'];

export function ShopsScreen() {
  const { t } = useTranslation();
  const hasMap = useMapView() !== null;
  const [view, setView] = useState(hasMap ? 'map' : 'list');
  const { city } = useBrowsingCity();
  const shopsQuery = useCityShops(city);
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`shops.views.${value}`) }));

  return (
    <Screen
      query={city && shopsQuery}
      header={
        <Header isRoot title={t('common.tabs.Shops')} trailing={<CityButton />}>
          {hasMap && <SegmentedTabs options={viewOptions} value={view} onChange={setView} />}
        </Header>
      }
    >
      <CityGate>
        <QueryBoundary query={shopsQuery}>
          {() => <ShopResults query={shopsQuery} view={view} />}
        </QueryBoundary>
      </CityGate>
    </Screen>
  );
}
