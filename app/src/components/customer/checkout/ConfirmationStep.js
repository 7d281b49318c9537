import { useTranslation } from 'react-i18next';
import { useCheckoutOffer } from '../../../hooks/customer/checkout/useCheckoutOffer';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { Header } from '../../common/layout/Header';
import { Screen } from '../../common/layout/Screen';
import { OrderForm } from './OrderForm';

export function ConfirmationStep({ productId, ...initialChoices }) {
  const { t } = useTranslation();
  const { offer, isDelisted, query } = useCheckoutOffer(productId);
  return (
    <Screen query={query} header={<Header title={t('checkout.title')} />}>
      {offer ? (
        <OrderForm offer={offer} isDelisted={isDelisted} initialChoices={initialChoices} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
