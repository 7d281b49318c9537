import { convertGcj02ToWgs84, convertWgs84ToGcj02 } from '@milepost/rules/coordinates';
import { getKmPerDegree } from '@milepost/rules/distance';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { COLORS, IS_DARK_THEME, RADII, TONES } from '../src/constants/theme';

// The app's points are WGS-84, while the base maps of mainland China are GCJ-02.
function convertToMapCoordinate(point) {
  const { lat, lng } = convertWgs84ToGcj02(point);
  return { latitude: lat, longitude: lng };
}

function convertFromMapCoordinate({ latitude, longitude }) {
  return convertGcj02ToWgs84({ lat: latitude, lng: longitude });
}

function buildRegion(center, radiusKm) {
  const kmPerDegree = getKmPerDegree(center);
  return {
    ...convertToMapCoordinate(center),
    latitudeDelta: (2 * radiusKm) / kmPerDegree.lat,
    longitudeDelta: (2 * radiusKm) / kmPerDegree.lng,
  };
}

/** Implements the interface in src/context/MapViewContext.js with react-native-maps. */
export function NativeMapView({
  center,
  radiusKm,
  markers = [],
  selectedMarkerId,
  onMarkerPress,
  userPosition,
  pin,
  onPinChange,
  style,
}) {
  const { lat, lng } = center;
  const mapRef = useRef(null);
  const areaRef = useRef({ lat, lng, radiusKm });

  useEffect(() => {
    const previousArea = areaRef.current;
    areaRef.current = { lat, lng, radiusKm };
    if (radiusKm !== previousArea.radiusKm) {
      mapRef.current.animateToRegion(buildRegion({ lat, lng }, radiusKm));
    } else if (lat !== previousArea.lat || lng !== previousArea.lng) {
      // Moving only the camera keeps the user's zoom level.
      mapRef.current.animateCamera({ center: convertToMapCoordinate({ lat, lng }) });
    }
  }, [lat, lng, radiusKm]);

  function movePin({ nativeEvent }) {
    onPinChange?.(convertFromMapCoordinate(nativeEvent.coordinate));
  }

  return (
    <View style={style}>
      <MapView
        ref={mapRef}
        initialRegion={buildRegion(center, radiusKm)}
        onPress={movePin}
        // Android reports a tap on a place's label here instead of in onPress.
        onPoiClick={movePin}
        userInterfaceStyle={IS_DARK_THEME ? 'dark' : 'light'}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {markers.map((marker) => (
          <Marker
            // Android reads pinColor only when a marker is created.
            key={`${marker.id}:${marker.id === selectedMarkerId}`}
            accessibilityLabel={marker.title}
            coordinate={convertToMapCoordinate(marker)}
            pinColor={marker.id === selectedMarkerId ? TONES.indigo.foreground : COLORS.accentFill}
            tracksViewChanges={false}
            onPress={() => onMarkerPress(marker.id)}
          />
        ))}
        {userPosition && (
          <Marker coordinate={convertToMapCoordinate(userPosition)} anchor={{ x: 0.5, y: 0.5 }}>
            <View style={styles.userDot} />
          </Marker>
        )}
        {pin && (
          <Marker
            draggable
            coordinate={convertToMapCoordinate(pin)}
            pinColor={COLORS.accentFill}
            onDragEnd={movePin}
          />
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  userDot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: COLORS.onFill,
    backgroundColor: TONES.sky.foreground,
  },
});
