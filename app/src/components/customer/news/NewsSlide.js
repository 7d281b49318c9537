import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, GRADIENTS, SPACING } from '../../../constants/theme';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { RemoteImage } from '../../common/display/RemoteImage';
import { getNewsAppearance } from './getNewsAppearance';

export const MAX_SLIDE_FONT_SCALE = 1.4;
const MAX_TAP_DISTANCE = 10;

export function NewsSlide({ news }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pressStartXRef = useRef(undefined);

  function handlePressIn({ nativeEvent }) {
    pressStartXRef.current = nativeEvent.pageX;
  }

  function handlePress({ nativeEvent }) {
    // The slide moves with the pointer, so a swipe can also end as a press on it.
    const isSwipe = Math.abs(nativeEvent.pageX - pressStartXRef.current) > MAX_TAP_DISTANCE;
    if (!isSwipe) navigation.navigate('NewsDetail', { newsId: news.id });
  }

  return (
    <Touchable
      testID="news-slide"
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={styles.slide}
    >
      <LinearGradient
        colors={GRADIENTS.brand}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {news.coverKey ? (
        <>
          <RemoteImage mediaKey={news.coverKey} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[COLORS.scrim, COLORS.transparent]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            locations={[0.4, 0.8]}
            style={StyleSheet.absoluteFill}
          />
        </>
      ) : (
        <Icon
          name={getNewsAppearance(news).icon}
          size={160}
          color={COLORS.onFill}
          style={styles.watermark}
        />
      )}
      <AppText variant="label" color={COLORS.onFill} maxFontSizeMultiplier={MAX_SLIDE_FONT_SCALE}>
        {t('news.title')}
      </AppText>
      <AppText
        variant="heading"
        color={COLORS.onFill}
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_SLIDE_FONT_SCALE}
        style={styles.title}
      >
        {news.title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, gap: SPACING.xs, overflow: 'hidden', padding: 20 },
  watermark: { position: 'absolute', right: -12, bottom: -28, opacity: 0.22 },
  title: { maxWidth: '60%' },
});
