import { formatCents, formatCentsForInput } from '@milepost/rules/money';
import { mailingFeeFormSchema } from '@milepost/rules/schemas/mailing';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useOrderAction } from '../../../hooks/merchant/orders/useOrderAction';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { TextField } from '../../common/fields/TextField';

export function FeeForm({ order, onSaved }) {
  const { t } = useTranslation();
  const draftKey = `mailingFee:${order.id}`;
  const form = useSchemaForm(mailingFeeFormSchema, {
    defaultValues: { feeCents: formatCentsForInput(order.totalCents) },
    draftKey,
  });
  const adjustment = useOrderAction('fee', {
    form,
    draftKey,
    toastKey: 'merchantOrders.fee.saved',
  });

  function saveFee({ feeCents }) {
    adjustment.mutate({ orderId: order.id, feeCents }, { onSuccess: onSaved });
  }

  return (
    <>
      <TextField
        control={form.control}
        name="feeCents"
        label={t('merchantOrders.fee.label')}
        hint={t('merchantOrders.fee.hint', {
          amount: formatCents(order.mailing.estimatedFeeCents),
        })}
        inputMode="decimal"
        selectTextOnFocus
        style={styles.field}
      />
      <SubmitButton
        title={t('merchantOrders.fee.submit')}
        isLoading={adjustment.isPending}
        onPress={form.handleSubmit(saveFee)}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: SPACING.sm } });
