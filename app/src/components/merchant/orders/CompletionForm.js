import { isOrderOpen } from '@milepost/rules/orderStates';
import { orderCompletionSchema } from '@milepost/rules/schemas/order';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useOrderAction } from '../../../hooks/merchant/orders/useOrderAction';
import { hideToast } from '../../../utils/toasts';
import { Button } from '../../common/controls/Button';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { Notice } from '../../common/feedback/Notice';
import { CodeField } from '../../common/fields/CodeField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { Footer } from '../../common/layout/Footer';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { OrderSummary } from '../../common/orders/OrderSummary';
import { AcceptButton } from './AcceptButton';
import { ClosedOrderNotice } from './ClosedOrderNotice';
import { RedemptionResult } from './RedemptionResult';

/** Completes `order`. It asks for the code unless `redeemCode` has already found the order. */
export function CompletionForm({ order, redeemCode = '', onRedeemAnother }) {
  const { t } = useTranslation();
  const form = useSchemaForm(orderCompletionSchema, {
    defaultValues: { redeemCode, mileageKm: '' },
  });
  const completion = useOrderAction('complete', { form });

  function completeOrder(values) {
    completion.mutate({ orderId: order.id, ...values }, { onSuccess: hideToast });
  }

  if (completion.isSuccess) {
    return <RedemptionResult order={completion.data} onRedeemAnother={onRedeemAnother} />;
  }
  if (!isOrderOpen(order) && !completion.isPending) {
    return (
      <ScrollBody>
        <ClosedOrderNotice status={order.status} completedAt={order.completedAt} />
        <OrderSummary order={order} />
        <Button
          icon="keypad"
          title={t('merchantOrders.redeem.another')}
          onPress={onRedeemAnother}
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollBody>
        {order.status === 'Pending' && (
          <Card>
            <Notice message={t('merchantOrders.redeem.acceptFirst')} />
            <AcceptButton orderId={order.id} />
          </Card>
        )}
        {redeemCode === '' && (
          <Card>
            <CodeField
              control={form.control}
              name="redeemCode"
              label={t('merchantOrders.redeem.code')}
              hint={t('merchantOrders.redeem.codeHint')}
              autoFocus
            />
          </Card>
        )}
        <OrderSummary order={order} />
        {order.car && (
          <Card>
            <TextField
              control={form.control}
              name="mileageKm"
              label={t('merchantOrders.redeem.mileage')}
              hint={t('merchantOrders.redeem.mileageHint')}
              unit={t('merchantOrders.redeem.mileageUnit')}
              icon="speedometer-outline"
              inputMode="numeric"
              isOptional
            />
          </Card>
        )}
      </ScrollBody>
      <Footer amountLabel={t('merchantOrders.toCollect')} amountCents={order.totalCents}>
        <SubmitButton
          title={t('merchantOrders.redeem.submit')}
          disabled={order.status === 'Pending'}
          isLoading={completion.isPending}
          onPress={form.handleSubmit(completeOrder)}
        />
      </Footer>
    </>
  );
}
