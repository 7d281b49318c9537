import { useLocales } from 'expo-localization';
import { createContext, useContext, useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { i18n } from '../locales/i18n';
import { selectLanguagePreference } from '../store/preferencesSlice';

const LanguageContext = createContext('en');

export function LanguageProvider({ children }) {
  const [deviceLocale] = useLocales();
  const deviceLanguage = deviceLocale.languageCode === 'zh' ? 'zh' : 'en';
  const language = useSelector(selectLanguagePreference) ?? deviceLanguage;

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <LanguageContext value={language}>{children}</LanguageContext>;
}

/** Returns 'en' or 'zh', which is also the name property of bundled regions and car brands. */
export function useLanguage() {
  return useContext(LanguageContext);
}
