import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useMapView } from '../../../context/MapViewContext';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { ShopRow } from './ShopRow';

/** The map above the selected shop's row, which is the first of `shops` until a marker is pressed. */
export function ShopsMap({ shops, center, radiusKm }) {
  const MapView = useMapView();
  const { position, getDistanceKm } = useBrowsingCity();
  const [selectedShopId, setSelectedShopId] = useState(null);
  const selectedShop = shops.find((shop) => shop.id === selectedShopId) ?? shops[0];
  const markers = useMemo(
    () => shops.map(({ id, name, lat, lng }) => ({ id, title: name, lat, lng })),
    [shops],
  );

  return (
    <>
      <MapView
        center={center}
        radiusKm={radiusKm}
        markers={markers}
        selectedMarkerId={selectedShop.id}
        onMarkerPress={setSelectedShopId}
        userPosition={position}
        style={styles.map}
      />
      {/* The row is below the map so that it cannot cover the map provider's attribution. */}
      <View style={styles.selection}>
        <ShopRow shop={selectedShop} distanceKm={getDistanceKm(selectedShop)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  selection: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
