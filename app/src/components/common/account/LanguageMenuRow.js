import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectLanguagePreference, setLanguagePreference } from '../../../store/preferencesSlice';
import { MenuRow } from '../controls/MenuRow';
import { OptionSheet } from '../overlays/OptionSheet';

export function LanguageMenuRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguagePreference);
  const [isOpen, setIsOpen] = useState(false);

  // Each language is named in itself, so that it can be found from the other.
  const options = [
    {
      value: null,
      label: t('account.language.automatic'),
      subtitle: t('account.language.automaticHint'),
    },
    { value: 'zh', label: '简体中文' },
    { value: 'en', label: 'English' },
  ];

  return (
    <>
      <MenuRow
        icon="language"
        title={t('account.language.title')}
        value={options.find((option) => option.value === language).label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('account.language.title')}
        options={options}
        value={language}
        onChange={(selectedLanguage) => dispatch(setLanguagePreference(selectedLanguage))}
      />
    </>
  );
}
