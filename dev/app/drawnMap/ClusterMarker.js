import { Touchable } from '@milepost/app/src/components/common/controls/Touchable';
import { AppText } from '@milepost/app/src/components/common/display/AppText';
import { formatBadgeCount } from '@milepost/app/src/components/common/display/CountBadge';
import { Icon } from '@milepost/app/src/components/common/display/Icon';
import { COLORS, MIN_TOUCH_SIZE, RADII, SHADOWS } from '@milepost/app/src/constants/theme';
import { StyleSheet, View } from 'react-native';

const DROP_SIZE = 34;
const TIP_OFFSET = MIN_TOUCH_SIZE / 2 + DROP_SIZE * Math.SQRT1_2;

/** A drop whose tip is at the cluster's position. */
export function ClusterMarker({ cluster, isSelected, onPress }) {
  const { x, y, markers } = cluster;
  return (
    <Touchable
      label={markers.map((marker) => marker.title).join(', ')}
      onPress={onPress}
      style={[styles.marker, { left: x - MIN_TOUCH_SIZE / 2, top: y - TIP_OFFSET }]}
    >
      <View style={[styles.drop, isSelected && styles.selectedDrop]}>
        <View style={styles.content}>
          {markers.length === 1 ? (
            <Icon name="storefront" size={16} color={COLORS.onFill} />
          ) : (
            <AppText variant="captionStrong" color={COLORS.onFill}>
              {formatBadgeCount(markers.length)}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  drop: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DROP_SIZE,
    height: DROP_SIZE,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderBottomRightRadius: 0,
    borderColor: COLORS.onFill,
    backgroundColor: COLORS.accentFill,
    boxShadow: SHADOWS.raised,
    transform: [{ rotate: '45deg' }],
  },
  selectedDrop: { backgroundColor: COLORS.darkFill },
  content: { transform: [{ rotate: '-45deg' }] },
});
