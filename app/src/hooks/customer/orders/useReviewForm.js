import { reviewSchema } from '@milepost/rules/schemas/review';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/httpClient';
import { deleteDraft } from '../../../store/draftsSlice';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { useSchemaForm } from '../../common/useSchemaForm';
import { replaceCachedOrder } from './orderCache';
import { useOrder } from './useOrder';

const DEFAULT_VALUES = { stars: '', comment: '' };

export function useReviewForm(orderId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const orderQuery = useOrder(orderId);
  const draftKey = `review:${orderId}`;
  const form = useSchemaForm(reviewSchema, { defaultValues: DEFAULT_VALUES, draftKey });

  const mutation = useApiMutation({
    mutationFn: (values) => api.post(`/orders/${orderId}/review`, values),
    invalidates: ['/orders', '/shops', '/offers', '/products'],
    form,
    onSuccess({ stars, comment }) {
      dispatch(deleteDraft(draftKey));
      replaceCachedOrder(queryClient, { ...orderQuery.data, review: { stars, comment } });
      showToast(t('orders.review.done'));
    },
  });

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    orderQuery,
    control: form.control,
    isSubmitting: mutation.isPending,
    submitReview: form.handleSubmit((values) =>
      mutation.mutate(values, { onSuccess: closeScreen }),
    ),
  };
}
