import { changePasswordFormSchema } from '@milepost/rules/schemas/account';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/common/controls/SubmitButton';
import { AppText } from '../../components/common/display/AppText';
import { PasswordField } from '../../components/common/fields/PasswordField';
import { Card } from '../../components/common/layout/Card';
import { Footer } from '../../components/common/layout/Footer';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ScrollBody } from '../../components/common/layout/ScrollBody';
import { useChangePassword } from '../../hooks/account/useAccount';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';

const defaultValues = { currentPassword: '', newPassword: '', confirmPassword: '' };

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(changePasswordFormSchema, { defaultValues });
  const changePassword = useChangePassword(form);
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit((values) =>
    changePassword.mutate(values, { onSuccess: closeScreen }),
  );

  const footer = (
    <Footer>
      <SubmitButton
        title={t('account.changePassword.title')}
        isLoading={changePassword.isPending}
        onPress={submitForm}
      />
    </Footer>
  );

  return (
    <Screen header={<Header title={t('account.changePassword.title')} />} footer={footer}>
      <ScrollBody>
        <Card>
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t('account.changePassword.current')}
          />
          <PasswordField
            control={form.control}
            name="newPassword"
            label={t('account.newPassword')}
            hint={t('account.passwordHint')}
            isNewPassword
          />
          <PasswordField
            control={form.control}
            name="confirmPassword"
            label={t('account.changePassword.confirm')}
            isNewPassword
          />
        </Card>
        <AppText variant="caption" align="center">
          {t('account.changePassword.note')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
