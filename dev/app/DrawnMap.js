import { IconButton } from '@milepost/app/src/components/common/controls/IconButton';
import { SHADOWS, SPACING } from '@milepost/app/src/constants/theme';
import { calculateDistanceKm } from '@milepost/rules/distance';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClusterMarker } from './drawnMap/ClusterMarker';
import { MapCanvas } from './drawnMap/MapCanvas';
import { clusterMarkers, createProjection } from './drawnMap/projection';

const MIN_RADIUS_KM = 0.1;
const MAX_RADIUS_KM = 500;
const MAX_TAP_DISTANCE = 5;

function clampRadius(radiusKm) {
  return Math.min(MAX_RADIUS_KM, Math.max(MIN_RADIUS_KM, radiusKm));
}

/** Implements the MapView interface without tiles, for development in a browser. */
export function DrawnMap({
  center: { lat, lng },
  radiusKm: requestedRadiusKm,
  markers = [],
  selectedMarkerId,
  onMarkerPress,
  userPosition,
  pin,
  onPinChange,
  style,
}) {
  const [size, setSize] = useState(null);
  const [center, setCenter] = useState({ lat, lng });
  const [radiusKm, setRadiusKm] = useState(requestedRadiusKm);
  const dragStartRef = useRef(null);
  const projection = size?.width ? createProjection({ center, radiusKm }, size) : null;

  useEffect(() => setCenter({ lat, lng }), [lat, lng]);
  useEffect(() => setRadiusKm(requestedRadiusKm), [requestedRadiusKm]);

  function startDrag({ nativeEvent: { pageX, pageY } }) {
    dragStartRef.current = { pageX, pageY, projection };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }) {
    const start = dragStartRef.current;
    const x = size.width / 2 - (pageX - start.pageX);
    const y = size.height / 2 - (pageY - start.pageY);
    setCenter(start.projection.getPosition({ x, y }));
  }

  function endDrag({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    const start = dragStartRef.current;
    const isTap = Math.hypot(pageX - start.pageX, pageY - start.pageY) <= MAX_TAP_DISTANCE;
    if (isTap) onPinChange?.(projection.getPosition({ x: locationX, y: locationY }));
  }

  /** Zooms into a cluster. Repeated presses step through markers that share one position. */
  function openCluster(clusteredMarkers) {
    const [firstMarker] = clusteredMarkers;
    if (clusteredMarkers.length > 1) {
      const distances = clusteredMarkers.map((marker) => calculateDistanceKm(firstMarker, marker));
      setCenter(firstMarker);
      setRadiusKm(clampRadius(Math.max(...distances)));
    }
    const selectedIndex = clusteredMarkers.findIndex((marker) => marker.id === selectedMarkerId);
    onMarkerPress(clusteredMarkers[(selectedIndex + 1) % clusteredMarkers.length].id);
  }

  function renderZoomButton(icon, label, factor) {
    return (
      <IconButton
        variant="surface"
        icon={icon}
        label={label}
        onPress={() => setRadiusKm(clampRadius(radiusKm * factor))}
        style={styles.zoomButton}
      />
    );
  }

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, style]}
    >
      {projection && (
        <>
          <View
            onStartShouldSetResponder={() => true}
            onResponderGrant={startDrag}
            onResponderMove={continueDrag}
            onResponderRelease={endDrag}
            style={StyleSheet.absoluteFill}
          >
            <MapCanvas projection={projection} userPosition={userPosition} pin={pin} />
          </View>
          {clusterMarkers(markers, projection).map((cluster) => (
            <ClusterMarker
              key={cluster.markers[0].id}
              cluster={cluster}
              isSelected={cluster.markers.some((marker) => marker.id === selectedMarkerId)}
              onPress={() => openCluster(cluster.markers)}
            />
          ))}
        </>
      )}
      <View style={styles.zoomButtons}>
        {renderZoomButton('add', 'Zoom in', 0.5)}
        {renderZoomButton('remove', 'Zoom out', 2)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  zoomButtons: { position: 'absolute', top: SPACING.md, right: SPACING.md, gap: SPACING.sm },
  zoomButton: { boxShadow: SHADOWS.raised },
});
