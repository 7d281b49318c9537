import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/common/controls/SubmitButton';
import { IconLine } from '../../../components/common/display/IconLine';
import { Card } from '../../../components/common/layout/Card';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { PinnedNotice } from '../../../components/customer/checkout/PinnedNotice';
import { FeeFooter } from '../../../components/customer/mailing/FeeFooter';
import { ParcelCard } from '../../../components/customer/mailing/ParcelCard';
import { ParcelShopCard } from '../../../components/customer/mailing/ParcelShopCard';
import { RouteCards } from '../../../components/customer/mailing/RouteCards';
import { useSubmitOrder } from '../../../hooks/customer/checkout/useSubmitOrder';
import { useMailingForm } from '../../../hooks/customer/mailing/useMailingForm';
import { showErrorToast } from '../../../utils/toasts';

export function MailingScreen({ route }) {
  const { draftKey = 'mailing', initialValues } = route.params ?? {};
  const { t } = useTranslation();
  const { form, senderCity, shopsQuery, parcelShops } = useMailingForm({ draftKey, initialValues });
  const submission = useSubmitOrder({
    path: '/orders/mailing',
    draftKey,
    invalidates: ['/shops'],
    form,
  });
  const submitOrder = form.handleSubmit(
    (order) => submission.mutate(order),
    () => showErrorToast(t('mailing.incomplete')),
  );

  return (
    <Screen
      header={<Header title={t('mailing.title')} />}
      footer={
        <FeeFooter control={form.control}>
          <SubmitButton
            title={t('mailing.submit')}
            disabled={parcelShops?.length === 0}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={submitOrder}
          />
        </FeeFooter>
      }
    >
      <ScrollBody>
        <RouteCards form={form} />
        <ParcelShopCard
          control={form.control}
          city={senderCity}
          query={shopsQuery}
          shops={parcelShops}
        />
        <ParcelCard control={form.control} />
        <Card>
          <IconLine icon="wallet-outline" text={t('mailing.terms')} />
          <IconLine icon="call-outline" text={t('checkout.phoneShared')} />
        </Card>
      </ScrollBody>
      {submission.isUnconfirmed && (
        <PinnedNotice
          title={t('checkout.unconfirmed.title')}
          message={t('checkout.unconfirmed.message')}
        />
      )}
    </Screen>
  );
}
