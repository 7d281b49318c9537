import { administratorSignInSchema } from '@milepost/rules/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../api/httpClient';
import { setSession } from '../api/session';
import logoUrl from '../assets/logo.png';
import { ErrorNotice } from '../components/ErrorNotice';
import { Field } from '../components/Field';
import { LanguageButton } from '../components/LanguageButton';
import { useSchemaForm } from '../hooks/useSchemaForm';

export function SignInPage() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(administratorSignInSchema, {
    username: '',
    password: '',
  });
  const signIn = useMutation({
    mutationFn: (credentials) => api.post('/admin/sign-in', credentials),
    onSuccess: ({ accessToken }, { username }) => setSession({ accessToken, username }),
  });

  return (
    <main className="sign-in">
      <form
        className="card stack"
        noValidate
        onSubmit={handleSubmit((credentials) => signIn.mutate(credentials))}
      >
        <img src={logoUrl} alt="" />
        <div>
          <h1>{t('title')}</h1>
          <p className="secondary">{t('signIn.subtitle')}</p>
        </div>
        <Field
          control={control}
          name="username"
          label={t('signIn.username')}
          autoComplete="username"
          autoCapitalize="none"
          autoFocus
        />
        <Field
          control={control}
          name="password"
          label={t('signIn.password')}
          type="password"
          autoComplete="current-password"
        />
        <ErrorNotice error={signIn.error} />
        <button className="button primary" disabled={signIn.isPending}>
          {t('signIn.submit')}
        </button>
        <LanguageButton className="button link" />
      </form>
    </main>
  );
}
