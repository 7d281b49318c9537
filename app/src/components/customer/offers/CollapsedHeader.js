import { StyleSheet, View } from 'react-native';
import { COLORS, SHADOWS, SPACING } from '../../../constants/theme';
import { Header } from '../../common/layout/Header';

/** Returns whether a HeroGallery's buttons have started to leave the safe area at `scrollEvent`. */
export function isHeroScrolled(scrollEvent) {
  return scrollEvent.nativeEvent.contentOffset.y > SPACING.md;
}

/** A Header that overlays a scrolled HeroGallery, replacing its buttons and backing the status bar. */
export function CollapsedHeader(headerProps) {
  return (
    <View style={styles.header}>
      <Header {...headerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.raised,
  },
});
