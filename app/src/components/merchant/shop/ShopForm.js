import { useTranslation } from 'react-i18next';
import { useShopForm } from '../../../hooks/merchant/shop/useShopForm';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { Footer } from '../../common/layout/Footer';
import { Header } from '../../common/layout/Header';
import { Screen } from '../../common/layout/Screen';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { RejectionNotice } from './RejectionNotice';
import { ShopDetailsFields } from './ShopDetailsFields';
import { ShopLicenceFields } from './ShopLicenceFields';
import { ShopLocationFields } from './ShopLocationFields';

/** Edits `shop`, or registers one when it is null. */
export function ShopForm({ shop }) {
  const { t } = useTranslation();
  const { form, isRegistration, isSaving, submitForm } = useShopForm(shop);
  const isRejected = shop?.status === 'Rejected';

  const header = isRegistration ? (
    <Header title={t('merchantShop.register')} subtitle={t('merchantShop.draftSaved')} />
  ) : (
    <Header title={t('merchantShop.edit')} />
  );
  const footer = (
    <Footer>
      <SubmitButton
        title={isRegistration || isRejected ? t('merchantShop.submit') : t('common.actions.save')}
        isLoading={isSaving}
        onPress={submitForm}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        {isRejected && <RejectionNotice shop={shop} />}
        <ShopDetailsFields form={form} />
        <ShopLocationFields control={form.control} />
        <ShopLicenceFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
