import { searchCarBrands } from '@milepost/rules/carBrands';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../context/LanguageContext';
import { PickerField } from '../../common/fields/PickerField';
import { SearchField } from '../../common/fields/SearchField';
import { OptionSheet } from '../../common/overlays/OptionSheet';

/** Sets the form field `name` to a brand from the bundled list, or to the search text itself. */
export function BrandField({ control, name }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  function listOptions() {
    const typedBrand = searchText.trim();
    const options = searchCarBrands(typedBrand).map((brand) => ({
      value: brand[language],
      label: brand[language],
    }));
    if (typedBrand === '') {
      return field.value ? [{ value: '', label: t('cars.brand.clear') }, ...options] : options;
    }
    const isListed = options.some(({ value }) => value.toLowerCase() === typedBrand.toLowerCase());
    if (isListed) return options;
    return [
      ...options,
      { value: typedBrand, label: t('cars.brand.useTyped', { brand: typedBrand }) },
    ];
  }

  function openSheet() {
    setSearchText('');
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        isOptional
        label={t('cars.brand.label')}
        displayValue={field.value}
        placeholder={t('cars.brand.placeholder')}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('cars.brand.label')}
        toolbar={
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('cars.brand.search')}
          />
        }
        contentKey={searchText}
        options={listOptions()}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
