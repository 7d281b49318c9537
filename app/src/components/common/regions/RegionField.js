import { findCity, findDistrict, formatRegion } from '@milepost/rules/regions';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../context/LanguageContext';
import { PickerField } from '../fields/PickerField';
import { RegionSheet } from './RegionSheet';

/**
 * Sets the form field `name` to a city code or a district code, by `level`. Until it has a value,
 * the picker starts at `suggestedCity`.
 */
export function RegionField({ control, name, label, level, suggestedCity }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const city = level === 'city' ? findCity(field.value) : findDistrict(field.value)?.city;

  function formatSelection() {
    if (level === 'district') return formatRegion(field.value, language);
    if (city.zh === city.province.zh) return city[language];
    return t('common.fullAddress', { region: city.province[language], detail: city[language] });
  }

  return (
    <>
      <PickerField
        label={label}
        displayValue={city && formatSelection()}
        placeholder={t(`addresses.regions.placeholder.${level}`)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <RegionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        level={level}
        initialCity={city ?? suggestedCity}
        selectedCode={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
