import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A small pill. `tone` is a key of TONES. */
export function Badge({ label, tone = 'accent', icon }) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={10} color={foreground} />}
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
