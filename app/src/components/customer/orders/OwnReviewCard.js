import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/display/AppText';
import { Stars } from '../../common/display/Stars';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';

export function OwnReviewCard({ review }) {
  const { t } = useTranslation();
  return (
    <Card testID="own-review">
      <Row isSpread canWrap>
        <AppText variant="label">{t('orders.review.yours')}</AppText>
        <Stars count={review.stars} size={18} />
      </Row>
      {review.comment ? <AppText>{review.comment}</AppText> : null}
    </Card>
  );
}
