import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { RemoteImage } from '../../common/display/RemoteImage';

/** Swipeable photos that fill a HeroGallery, with a page counter. */
export function PhotoPager({ mediaKeys }) {
  const { t } = useTranslation();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(0);
  const total = mediaKeys.length;

  function handleScroll({ nativeEvent }) {
    if (width > 0) setPageIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {mediaKeys.map((mediaKey, index) => (
          <RemoteImage
            key={mediaKey}
            mediaKey={mediaKey}
            label={t('offers.photo', { number: index + 1, total })}
            style={{ width, height }}
          />
        ))}
      </ScrollView>
      {total > 1 && (
        <View style={styles.counter}>
          <AppText variant="badge" color={COLORS.onFill}>{`${pageIndex + 1} / ${total}`}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.xxl + SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.darkFill,
  },
});
