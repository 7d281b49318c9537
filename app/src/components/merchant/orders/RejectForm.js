import { orderRejectionSchema } from '@milepost/rules/schemas/order';
import { HttpStatusCode } from 'axios';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useOrderAction } from '../../../hooks/merchant/orders/useOrderAction';
import { OptionRow } from '../../common/controls/OptionRow';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { TextField } from '../../common/fields/TextField';

function listReasonKeys({ item, car, address, mailing }) {
  return [
    'fullyBooked',
    item && 'outOfStock',
    car && 'unsuitableCar',
    (address || mailing) && 'outOfArea',
    'unreachable',
  ].filter(Boolean);
}

export function RejectForm({ order, onClose }) {
  const { t } = useTranslation();
  const draftKey = `rejection:${order.id}`;
  const form = useSchemaForm(orderRejectionSchema, { defaultValues: { reason: '' }, draftKey });
  const currentReason = useWatch({ control: form.control, name: 'reason' });
  const rejection = useOrderAction('reject', {
    form,
    draftKey,
    toastKey: 'merchantOrders.reject.done',
  });
  const presetReasons = listReasonKeys(order).map((key) =>
    t(`merchantOrders.reject.reasons.${key}`),
  );

  // A conflict means that the order is no longer Pending, so a retry cannot succeed.
  function handleError(error) {
    if (error.status === HttpStatusCode.Conflict) onClose();
  }

  function rejectOrder({ reason }) {
    rejection.mutate({ orderId: order.id, reason }, { onSuccess: onClose, onError: handleError });
  }

  return (
    <>
      {presetReasons.map((reason) => (
        <OptionRow
          key={reason}
          title={reason}
          isSelected={reason === currentReason}
          onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
        />
      ))}
      <TextField
        control={form.control}
        name="reason"
        label={t('merchantOrders.reject.reason')}
        placeholder={t('merchantOrders.reject.placeholder')}
        hint={t('merchantOrders.reject.hint')}
        style={styles.field}
      />
      <SubmitButton
        variant="danger"
        title={t('merchantOrders.reject.submit')}
        isLoading={rejection.isPending || rejection.isSuccess}
        onPress={form.handleSubmit(rejectOrder)}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginVertical: SPACING.sm } });
