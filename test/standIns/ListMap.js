import { Touchable } from '@milepost/app/src/components/common/controls/Touchable';
import { AppText } from '@milepost/app/src/components/common/display/AppText';
import { COLORS, SPACING } from '@milepost/app/src/constants/theme';
import { formatCoordinates } from '@milepost/rules/coordinates';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Implements the MapView interface as a plain list of coordinates. */
export function ListMap({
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
  return (
    <View testID="map" style={[styles.map, style]}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText>{`Center: ${formatCoordinates(center)}`}</AppText>
        <AppText>{`Radius: ${Math.round(radiusKm)}`}</AppText>
        {userPosition && <AppText>{`User: ${formatCoordinates(userPosition)}`}</AppText>}
        {pin && <AppText>{`Pin: ${formatCoordinates(pin)}`}</AppText>}
        {onPinChange && (
          <Touchable onPress={() => onPinChange({ lat: center.lat, lng: center.lng })}>
            <AppText variant="bodyStrong">Tap the map center</AppText>
          </Touchable>
        )}
        {markers.map((marker) => (
          <Touchable key={marker.id} onPress={() => onMarkerPress(marker.id)}>
            <AppText variant={marker.id === selectedMarkerId ? 'subheading' : 'body'}>
              {`${marker.title}: ${formatCoordinates(marker)}`}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: COLORS.surfaceMuted },
  content: { gap: SPACING.xs, padding: SPACING.lg },
});
