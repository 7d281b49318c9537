import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSmsCodeRequest } from '../../../hooks/account/useSmsCodeRequest';
import { Button } from '../controls/Button';
import { SubmitButton } from '../controls/SubmitButton';
import { CodeField } from '../fields/CodeField';
import { PasswordField } from '../fields/PasswordField';
import { Card } from '../layout/Card';
import { PhoneField } from './PhoneField';

export const VERIFIED_PASSWORD_DEFAULTS = { phone: '', code: '', password: '' };

/** The fields of Register and Reset password: a phone, its SMS code and a new password. */
export function VerifiedPasswordForm({ form, purpose, passwordLabel, submitTitle, mutation }) {
  const { t } = useTranslation();
  const { requestCode, isPending, remainingSeconds } = useSmsCodeRequest(form, purpose);
  const submitForm = form.handleSubmit((values) => mutation.mutate(values));

  return (
    <Card>
      <PhoneField control={form.control} onSubmitEditing={requestCode} />
      <Button
        variant="tint"
        isCompact
        requiresNetwork
        title={
          remainingSeconds > 0
            ? t('account.code.resendIn', { seconds: remainingSeconds })
            : t('account.code.send')
        }
        disabled={remainingSeconds > 0}
        isLoading={isPending}
        onPress={requestCode}
      />
      <CodeField
        control={form.control}
        name="code"
        label={t('account.code.label')}
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={passwordLabel}
        hint={t('account.passwordHint')}
        isNewPassword
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton title={submitTitle} isLoading={mutation.isPending} onPress={submitForm} />
    </Card>
  );
}
