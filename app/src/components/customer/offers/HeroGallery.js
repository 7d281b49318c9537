import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, HERO_GRADIENTS, RADII, SPACING } from '../../../constants/theme';
import { BackButton } from '../../common/controls/BackButton';
import { Icon } from '../../common/display/Icon';
import { PhotoPager } from './PhotoPager';

const HERO_HEIGHT = 240;
// The page colour, fading out, keeps the status bar legible over any photo in either theme.
const STATUS_BAR_SCRIM = [`${COLORS.page}CC`, `${COLORS.page}00`];

/**
 * The top of a detail screen: photos, or an icon on a gradient, under the back button and
 * `trailing`. It must span the screen's width, and ends in the rounded top edge of the page.
 */
export function HeroGallery({ mediaKeys = [], icon, tone, trailing }) {
  const insets = useSafeAreaInsets();
  const top = insets.top + SPACING.md;
  return (
    <LinearGradient
      colors={HERO_GRADIENTS[tone]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, { height: HERO_HEIGHT + insets.top, paddingTop: insets.top }]}
    >
      <Icon name={icon} size={120} color={COLORS.onFill} />
      {mediaKeys.length > 0 && <PhotoPager mediaKeys={mediaKeys} />}
      <LinearGradient
        colors={STATUS_BAR_SCRIM}
        locations={[0.4, 1]}
        style={[styles.scrim, { height: 1.5 * insets.top }]}
      />
      <View style={[styles.leading, { top }]}>
        <BackButton variant="surface" />
      </View>
      <View style={[styles.trailing, { top }]}>{trailing}</View>
      <View style={styles.pageEdge} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: SPACING.lg,
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  leading: { position: 'absolute', left: SPACING.lg },
  trailing: { position: 'absolute', right: SPACING.lg },
  pageEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -RADII.card,
    height: 2 * RADII.card,
    borderRadius: RADII.card,
    backgroundColor: COLORS.page,
  },
});
