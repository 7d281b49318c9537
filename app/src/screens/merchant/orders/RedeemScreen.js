import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { CodeLookup } from '../../../components/merchant/orders/CodeLookup';
import { OrderRedemption } from '../../../components/merchant/orders/OrderRedemption';

export function RedeemScreen({ route }) {
  const { t } = useTranslation();
  const [{ orderId, redeemCode }, setTarget] = useState(route.params ?? {});
  return (
    <Screen header={<Header title={t('merchantOrders.redeem.title')} />}>
      {orderId ? (
        <OrderRedemption
          orderId={orderId}
          redeemCode={redeemCode}
          onRedeemAnother={() => setTarget({})}
        />
      ) : (
        <CodeLookup onFound={setTarget} />
      )}
    </Screen>
  );
}
