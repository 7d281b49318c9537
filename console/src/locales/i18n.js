import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import zh from './zh.json';

const STORAGE_KEY = 'language';

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language === 'zh' ? 'zh-CN' : 'en';
  document.title = i18n.t('title');
});

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: localStorage.getItem(STORAGE_KEY) ?? (navigator.language.startsWith('zh') ? 'zh' : 'en'),
  fallbackLng: 'en',
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function saveLanguage(language) {
  localStorage.setItem(STORAGE_KEY, language);
  i18n.changeLanguage(language);
}
