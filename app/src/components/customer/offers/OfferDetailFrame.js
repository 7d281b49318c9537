import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SHADOWS, SPACING } from '../../../constants/theme';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { Header } from '../../common/layout/Header';
import { Screen } from '../../common/layout/Screen';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { HeroGallery } from './HeroGallery';

// Past this scroll offset, the hero's buttons start to leave the safe area.
const HEADER_SCROLL_OFFSET = SPACING.md;

/**
 * The frame of an offer's page. `hero` holds the props of its HeroGallery; without it, the frame
 * shows the state of `query`. A header with `title` takes over the hero's buttons on scrolling.
 */
export function OfferDetailFrame({ query, title, hero, footer, children }) {
  const [isScrolled, setIsScrolled] = useState(false);

  if (!hero) {
    return (
      <Screen query={query} header={<Header title={title} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  function handleScroll({ nativeEvent }) {
    setIsScrolled(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET);
  }

  return (
    <Screen query={query} footer={footer}>
      <ScrollBody
        query={query}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        contentStyle={styles.scrollContent}
      >
        <View aria-hidden={isScrolled}>
          <HeroGallery {...hero} />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollBody>
      {isScrolled && (
        <View style={styles.header}>
          <Header title={title} trailing={hero.trailing} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.raised,
  },
});
