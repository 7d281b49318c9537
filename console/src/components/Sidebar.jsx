import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'wouter';
import { api } from '../api/httpClient';
import { clearSessionData } from '../api/session';
import logoUrl from '../assets/logo.png';
import { LanguageButton } from './LanguageButton';

const SECTIONS = ['registrations', 'news'];

export function Sidebar({ username }) {
  const { t } = useTranslation();
  const [path] = useLocation();
  const signOut = useMutation({
    mutationFn: () => api.post('/auth/sign-out', {}),
    onSettled: clearSessionData,
  });

  return (
    <header className="sidebar">
      <div className="brand row">
        <img src={logoUrl} alt="" />
        {t('title')}
      </div>
      <nav aria-label={t('title')}>
        {SECTIONS.map((section) => (
          <Link key={section} to={`/${section}`} aria-current={path.startsWith(`/${section}`)}>
            {t(`${section}.title`)}
          </Link>
        ))}
      </nav>
      <div className="account">
        <strong>{username}</strong>
        <LanguageButton />
        <button type="button" disabled={signOut.isPending} onClick={() => signOut.mutate()}>
          {t('actions.signOut')}
        </button>
      </div>
    </header>
  );
}
