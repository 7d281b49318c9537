import { getChinaDate } from '@milepost/rules/chinaTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { formatRelativeDate } from '../../../utils/formatDates';
import { joinDetails } from '../../../utils/formatValues';
import { AppText } from '../display/AppText';
import { Stars } from '../display/Stars';
import { Row } from '../layout/Row';

export function ReviewItem({ review }) {
  const { t } = useTranslation();
  const { stars, phoneSuffix, comment, itemTitle, createdAt } = review;
  const author = phoneSuffix ? t('reviews.author', { phoneSuffix }) : t('reviews.formerCustomer');
  return (
    <View style={styles.review}>
      <Row canWrap gap="sm">
        <Stars count={stars} />
        <AppText variant="caption">
          {joinDetails(author, formatRelativeDate(getChinaDate(createdAt)))}
        </AppText>
      </Row>
      {comment ? <AppText>{comment}</AppText> : null}
      <AppText variant="caption" numberOfLines={1}>
        {itemTitle ?? t('reviews.parcelPickup')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ review: { gap: SPACING.xs } });
