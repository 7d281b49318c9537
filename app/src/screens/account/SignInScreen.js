import { signInSchema } from '@milepost/rules/schemas/account';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PhoneField } from '../../components/common/account/PhoneField';
import { Button } from '../../components/common/controls/Button';
import { MenuRow } from '../../components/common/controls/MenuRow';
import { SubmitButton } from '../../components/common/controls/SubmitButton';
import { PasswordField } from '../../components/common/fields/PasswordField';
import { Card } from '../../components/common/layout/Card';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ScrollBody } from '../../components/common/layout/ScrollBody';
import { EDITION_APPEARANCE } from '../../constants/categories';
import { useSignIn } from '../../hooks/account/useAuthentication';
import { useSchemaForm } from '../../hooks/common/useSchemaForm';
import { selectEdition } from '../../store/preferencesSlice';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const edition = useSelector(selectEdition);
  const form = useSchemaForm(signInSchema, { defaultValues: { phone: '', password: '' } });
  const signIn = useSignIn(form);
  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials));

  function openWithPhone(screenName) {
    navigation.navigate(screenName, { phone: form.getValues('phone') });
  }

  return (
    <Screen
      header={
        <Header isRoot title={t('account.signIn.title')} subtitle={t('account.signIn.subtitle')} />
      }
    >
      <ScrollBody>
        <Card>
          <MenuRow
            {...EDITION_APPEARANCE[edition]}
            title={t(`account.editions.${edition}.title`)}
            value={t('account.signIn.changeEdition')}
            onPress={() => navigation.popTo('Welcome')}
          />
        </Card>
        <Card>
          <PhoneField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
          <PasswordField
            control={form.control}
            name="password"
            label={t('account.password')}
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
          />
          <SubmitButton
            title={t('account.signIn.title')}
            isLoading={signIn.isPending}
            onPress={submitForm}
          />
          <Button
            variant="link"
            isCompact
            title={t('account.signIn.forgotPassword')}
            onPress={() => openWithPhone('ResetPassword')}
          />
        </Card>
        <Button
          variant="dark"
          title={t('account.signIn.register')}
          onPress={() => openWithPhone('Register')}
        />
      </ScrollBody>
    </Screen>
  );
}
