import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/common/controls/SubmitButton';
import { QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { Footer } from '../../../components/common/layout/Footer';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { OwnReviewCard } from '../../../components/customer/orders/OwnReviewCard';
import { ReviewFields } from '../../../components/customer/orders/ReviewFields';
import { useReviewForm } from '../../../hooks/customer/orders/useReviewForm';

export function OrderReviewScreen({ route }) {
  const { t } = useTranslation();
  const { orderQuery, control, isSubmitting, submitReview } = useReviewForm(route.params.orderId);
  const canReview = orderQuery.data?.review === null;

  return (
    <Screen
      query={orderQuery}
      header={<Header title={t('orders.review.title')} />}
      footer={
        canReview && (
          <Footer>
            <SubmitButton
              title={t('orders.review.submit')}
              isLoading={isSubmitting}
              onPress={submitReview}
            />
          </Footer>
        )
      }
    >
      <QueryBoundary query={orderQuery}>
        {(order) => (
          <ScrollBody>
            {canReview ? (
              <ReviewFields order={order} control={control} />
            ) : (
              <OwnReviewCard review={order.review} />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
