import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { Header } from '../../common/layout/Header';
import { Screen } from '../../common/layout/Screen';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { CollapsedHeader, isHeroScrolled } from './CollapsedHeader';
import { HeroGallery } from './HeroGallery';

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

  return (
    <Screen query={query} footer={footer}>
      <ScrollBody
        query={query}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(isHeroScrolled(event))}
        contentStyle={styles.scrollContent}
      >
        <View aria-hidden={isScrolled}>
          <HeroGallery {...hero} />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollBody>
      {isScrolled && <CollapsedHeader title={title} trailing={hero.trailing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
