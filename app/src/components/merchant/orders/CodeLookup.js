import { orderLookupSchema } from '@milepost/rules/schemas/order';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/RequestError';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useOrderLookup } from '../../../hooks/merchant/orders/useOrderLookup';
import { Button } from '../../common/controls/Button';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { Notice } from '../../common/feedback/Notice';
import { CodeField } from '../../common/fields/CodeField';
import { Card } from '../../common/layout/Card';
import { Footer } from '../../common/layout/Footer';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { ClosedOrderNotice } from './ClosedOrderNotice';

/** Looks up a code at its sixth digit. `onFound({ orderId, redeemCode })` must be a stable function. */
export function CodeLookup({ onFound }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(orderLookupSchema, { defaultValues: { redeemCode: '' } });
  const redeemCode = useWatch({ control: form.control, name: 'redeemCode' });
  const {
    mutate: lookUpOrder,
    reset: resetLookup,
    data: order,
    variables,
    error,
    isPending,
  } = useOrderLookup();
  const closedOrder = error?.details?.orderId ? error.details : null;

  useEffect(() => {
    if (orderLookupSchema.safeParse({ redeemCode }).success) lookUpOrder({ redeemCode });
    else resetLookup();
  }, [redeemCode, lookUpOrder, resetLookup]);

  useEffect(() => {
    if (order) onFound({ orderId: order.id, redeemCode: variables.redeemCode });
  }, [order, variables, onFound]);

  return (
    <>
      <ScrollBody>
        <Card>
          <CodeField
            control={form.control}
            name="redeemCode"
            label={t('merchantOrders.redeem.code')}
            hint={t('merchantOrders.redeem.codeHint')}
            autoFocus
          />
        </Card>
        {error && !closedOrder && (
          <Notice tone="red" icon="alert-circle" message={getErrorMessage(error)} />
        )}
        {closedOrder && (
          <>
            <ClosedOrderNotice status={closedOrder.status} completedAt={closedOrder.completedAt} />
            <Button
              variant="link"
              title={t('merchantOrders.redeem.viewOrder')}
              onPress={() =>
                navigation.navigate('MerchantOrderDetail', { orderId: closedOrder.orderId })
              }
            />
          </>
        )}
      </ScrollBody>
      <Footer>
        {error?.status < 500 ? (
          <Button
            variant="dark"
            title={t('merchantOrders.redeem.clear')}
            onPress={() => form.setValue('redeemCode', '')}
          />
        ) : (
          <SubmitButton
            title={t('merchantOrders.redeem.find')}
            isLoading={isPending}
            onPress={form.handleSubmit((values) => lookUpOrder(values))}
          />
        )}
      </Footer>
    </>
  );
}
