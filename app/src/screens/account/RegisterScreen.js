import { registerSchema } from '@milepost/rules/schemas/account';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  VERIFIED_PASSWORD_DEFAULTS,
  VerifiedPasswordForm,
} from '../../components/common/account/VerifiedPasswordForm';
import { AppText } from '../../components/common/display/AppText';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ScrollBody } from '../../components/common/layout/ScrollBody';
import { useRegister } from '../../hooks/account/useAuthentication';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { selectEdition } from '../../store/preferencesSlice';

const formSchema = registerSchema.omit({ role: true });

export function RegisterScreen({ route }) {
  const { t } = useTranslation();
  const edition = useSelector(selectEdition);
  const form = useSchemaForm(formSchema, {
    defaultValues: { ...VERIFIED_PASSWORD_DEFAULTS, ...route.params },
  });
  const register = useRegister(form, edition);

  return (
    <Screen
      header={
        <Header
          title={t('account.register.title')}
          subtitle={t(`account.editions.${edition}.title`)}
        />
      }
    >
      <ScrollBody>
        <VerifiedPasswordForm
          form={form}
          purpose="register"
          passwordLabel={t('account.password')}
          submitTitle={t('account.register.submit')}
          mutation={register}
        />
        <AppText variant="caption" align="center">
          {t('account.about.storedData')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
