import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useLatestReviews } from '../../../hooks/customer/offers/useLatestReviews';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { QueryBoundary } from '../../common/feedback/QueryBoundary';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { ReviewItem } from '../../common/reviews/ReviewItem';

export function LatestReviews({ shopId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLatestReviews(shopId);
  return (
    <Card>
      <Row isSpread style={styles.titleRow}>
        <AppText variant="label">{t('offers.reviews.title')}</AppText>
        <Button
          isCompact
          variant="link"
          title={t('common.actions.seeAll')}
          label={t('offers.reviews.seeAll')}
          onPress={() => navigation.navigate('ShopReviews', { shopId })}
        />
      </Row>
      <QueryBoundary query={query}>
        {({ items }) => items.map((review) => <ReviewItem key={review.id} review={review} />)}
      </QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({ titleRow: { marginVertical: -SPACING.md } });
