import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { Carousel, Pagination } from 'react-native-reanimated-carousel';
import { COLORS } from '../../../constants/theme';
import { NewsSlide } from './NewsSlide';

const AUTOPLAY_INTERVAL_MS = 5000;
const DOT_STYLE = { width: 6, height: 6, backgroundColor: COLORS.onFill, opacity: 0.5 };
const ACTIVE_DOT_STYLE = { ...DOT_STYLE, width: 14, opacity: 1 };

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-10, 10]);
}

function renderSlide({ item }) {
  return <NewsSlide news={item} />;
}

/** Pages through two or more `items`, and fills its parent. */
export function NewsPager({ items }) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  return (
    <>
      <Carousel
        loop
        data={items}
        renderItem={renderSlide}
        autoplay={isFocused && !isMotionReduced}
        autoplayInterval={AUTOPLAY_INTERVAL_MS}
        progress={progress}
        onConfigurePanGesture={configurePanGesture}
        style={styles.carousel}
      />
      <View testID="news-dots" style={styles.dots}>
        <Pagination
          count={items.length}
          progress={progress}
          dotStyle={DOT_STYLE}
          activeDotStyle={ACTIVE_DOT_STYLE}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
  dots: { position: 'absolute', bottom: 14, left: 20, pointerEvents: 'none' },
});
