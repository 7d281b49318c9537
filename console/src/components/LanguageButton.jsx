import { useTranslation } from 'react-i18next';
import { saveLanguage } from '../locales/i18n';

export function LanguageButton({ className }) {
  const { t, i18n } = useTranslation();
  const otherLanguage = i18n.language === 'zh' ? 'en' : 'zh';
  return (
    <button
      type="button"
      lang={otherLanguage}
      className={className}
      onClick={() => saveLanguage(otherLanguage)}
    >
      {t('otherLanguage')}
    </button>
  );
}
