import { TEXT_LIMITS } from '@milepost/rules/limits';
import { useTranslation } from 'react-i18next';
import { formatOrderTitle } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { OrderThumbnail } from '../../common/orders/OrderThumbnail';
import { StarRatingField } from './StarRatingField';

export function ReviewFields({ order, control }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Row>
          <OrderThumbnail order={order} />
          <TextColumn>
            <AppText variant="subheading" numberOfLines={2}>
              {formatOrderTitle(order)}
            </AppText>
            <AppText variant="caption" numberOfLines={2}>
              {order.shop.name}
            </AppText>
          </TextColumn>
        </Row>
        <DashedDivider />
        <StarRatingField control={control} name="stars" />
      </Card>
      <Card>
        <TextField
          control={control}
          name="comment"
          label={t('orders.review.comment')}
          placeholder={t('orders.review.placeholder')}
          hint={t('orders.review.privacy')}
          characterLimit={TEXT_LIMITS.comment}
          isOptional
          multiline
        />
      </Card>
    </>
  );
}
