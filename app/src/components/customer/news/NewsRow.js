import { getChinaDate } from '@milepost/rules/chinaTime';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { formatRelativeDate } from '../../../utils/formatDates';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { getNewsAppearance } from './getNewsAppearance';

export function NewsRow({ news, isUnread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      testID="news-row"
      onPress={() => navigation.navigate('NewsDetail', { newsId: news.id })}
      style={styles.card}
    >
      <Row>
        <Thumbnail mediaKey={news.coverKey} size={68} width={112} {...getNewsAppearance(news)} />
        <TextColumn style={styles.text}>
          <AppText variant="subheading" numberOfLines={3}>
            {news.title}
          </AppText>
          <Row isSpread canWrap gap="sm" style={styles.dateRow}>
            <AppText variant="caption">
              {formatRelativeDate(getChinaDate(news.publishedAt))}
            </AppText>
            {isUnread && <Badge icon="ellipse" label={t('news.unread')} />}
          </Row>
        </TextColumn>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  text: { alignSelf: 'stretch', justifyContent: 'space-between', paddingTop: SPACING.xs },
  dateRow: { minHeight: 24 },
});
