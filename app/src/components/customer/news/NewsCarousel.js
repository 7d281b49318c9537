import { PixelRatio, StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useNewsList } from '../../../hooks/customer/news/useNewsList';
import { NewsPager } from './NewsPager';
import { MAX_SLIDE_FONT_SCALE, NewsSlide } from './NewsSlide';

const MAX_SLIDE_COUNT = 5;
const BASE_HEIGHT = 144;

export function NewsCarousel() {
  const items = useNewsList().data?.items.slice(0, MAX_SLIDE_COUNT) ?? [];
  if (items.length === 0) return null;

  // The carousel positions its slides absolutely, so their text cannot set its height.
  const height = BASE_HEIGHT * Math.min(PixelRatio.getFontScale(), MAX_SLIDE_FONT_SCALE);
  // A changed set of items starts again from the newest.
  const pagerKey = items.map((news) => news.id).join();

  return (
    <View testID="news-carousel" style={[styles.frame, { height }]}>
      {items.length === 1 ? (
        <NewsSlide news={items[0]} />
      ) : (
        <NewsPager key={pagerKey} items={items} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: RADII.card } });
