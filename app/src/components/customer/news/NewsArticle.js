import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADII, TONES } from '../../../constants/theme';
import { markNewsRead } from '../../../store/readMarksSlice';
import { formatTimestamp } from '../../../utils/formatDates';
import { AppText } from '../../common/display/AppText';
import { RemoteImage } from '../../common/display/RemoteImage';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';

export function NewsArticle({ news }) {
  const dispatch = useDispatch();
  const paragraphs = news.body.split('\n').filter((line) => line.trim() !== '');

  useEffect(() => {
    dispatch(markNewsRead([news.id]));
  }, [dispatch, news.id]);

  return (
    <>
      {news.coverKey && <RemoteImage mediaKey={news.coverKey} style={styles.cover} />}
      <Card testID="news-article">
        <AppText role="heading" variant="title">
          {news.title}
        </AppText>
        <AppText variant="caption">{formatTimestamp(news.publishedAt)}</AppText>
        <DashedDivider />
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: RADII.card, backgroundColor: TONES.gray.background },
  paragraph: { fontSize: 15, lineHeight: 24 },
});
