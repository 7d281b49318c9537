import { NEARBY_RADIUS_KM } from '@milepost/rules/distance';
import { selectShopsToDisplay } from '@milepost/rules/shopSelection';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { AppText } from '../../common/display/AppText';
import { QueryList } from '../../common/layout/QueryList';
import { EmptyCityState } from '../city/EmptyCityState';
import { ShopRow } from './ShopRow';
import { ShopsMap } from './ShopsMap';

/** Displays the loaded `query` of the browsed city's shops. `view` is 'map' or 'list'. */
export function ShopResults({ query, view }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city, position, getDistanceKm } = useBrowsingCity();
  const { scope, shops, center, radiusKm } = useMemo(
    () => selectShopsToDisplay(query.data.items, { city, position }),
    [query.data, city, position],
  );
  const hasShops = shops.length > 0;

  return (
    <>
      {hasShops && (
        <View style={styles.summary}>
          <AppText variant="caption">
            {t(`shops.summaries.${scope}`, {
              count: shops.length,
              radiusKm: NEARBY_RADIUS_KM,
              city: city[language],
            })}
          </AppText>
        </View>
      )}
      {hasShops && view === 'map' ? (
        <ShopsMap key={city.code} shops={shops} center={center} radiusKm={radiusKm} />
      ) : (
        <QueryList
          key={city.code}
          query={query}
          items={shops}
          renderItem={({ item }) => <ShopRow shop={item} distanceKm={getDistanceKm(item)} />}
          emptyState={<EmptyCityState />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 18, paddingBottom: SPACING.md, backgroundColor: COLORS.surface },
});
