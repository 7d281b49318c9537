import { resetPasswordSchema } from '@milepost/rules/schemas/account';
import { useTranslation } from 'react-i18next';
import {
  VERIFIED_PASSWORD_DEFAULTS,
  VerifiedPasswordForm,
} from '../../components/common/account/VerifiedPasswordForm';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ScrollBody } from '../../components/common/layout/ScrollBody';
import { useResetPassword } from '../../hooks/account/useAuthentication';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(resetPasswordSchema, {
    defaultValues: { ...VERIFIED_PASSWORD_DEFAULTS, ...route.params },
  });
  const resetPassword = useResetPassword(form);

  return (
    <Screen header={<Header title={t('account.resetPassword.title')} />}>
      <ScrollBody>
        <VerifiedPasswordForm
          form={form}
          purpose="reset"
          passwordLabel={t('account.newPassword')}
          submitTitle={t('account.resetPassword.submit')}
          mutation={resetPassword}
        />
      </ScrollBody>
    </Screen>
  );
}
