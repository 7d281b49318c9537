import { deleteAccountSchema } from '@milepost/rules/schemas/account';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/common/controls/SubmitButton';
import { AppText } from '../../components/common/display/AppText';
import { Notice } from '../../components/common/feedback/Notice';
import { PasswordField } from '../../components/common/fields/PasswordField';
import { Card } from '../../components/common/layout/Card';
import { Footer } from '../../components/common/layout/Footer';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ScrollBody } from '../../components/common/layout/ScrollBody';
import { useConfirm } from '../../context/ConfirmContext';
import { useDeleteAccount } from '../../hooks/account/useAccount';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const form = useSchemaForm(deleteAccountSchema, { defaultValues: { password: '' } });
  const deleteAccount = useDeleteAccount(form);

  const submitForm = form.handleSubmit(async (values) => {
    const isConfirmed = await confirmAction({
      title: t('account.deleteAccount.confirmTitle'),
      confirmLabel: t('account.deleteAccount.title'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate(values);
  });

  const footer = (
    <Footer>
      <SubmitButton
        variant="danger"
        title={t('account.deleteAccount.title')}
        isLoading={deleteAccount.isPending}
        onPress={submitForm}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('account.deleteAccount.title')} />} footer={footer}>
      <ScrollBody>
        <Notice tone="red" icon="warning" title={t('account.deleteAccount.warning')} />
        <Card>
          <AppText>{t('account.deleteAccount.erased')}</AppText>
          <AppText>{t('account.deleteAccount.kept')}</AppText>
          <PasswordField control={form.control} name="password" label={t('account.password')} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
