import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { joinDetails } from '../../../utils/formatValues';
import { Row } from '../layout/Row';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A shop's rating followed by `detail`: "★ 4.8 (126) · 650 m". */
export function RatingLine({ shop, detail }) {
  const { t } = useTranslation();
  const hasReviews = shop.ratingCount > 0;
  const rating = hasReviews
    ? `${shop.ratingAvg.toFixed(1)} (${shop.ratingCount})`
    : t('common.rating.none');
  return (
    <Row gap="xs">
      {hasReviews && <Icon name="star" size={12} color={COLORS.star} />}
      <AppText variant="caption">{joinDetails(rating, detail)}</AppText>
    </Row>
  );
}
