import { searchCities } from '@milepost/rules/citySearch';
import { findCity, PROVINCES } from '@milepost/rules/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { Chips } from '../controls/Chips';
import { OptionRow } from '../controls/OptionRow';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../fields/SearchField';
import { Sheet } from '../overlays/Sheet';

const MAX_SEARCH_RESULT_COUNT = 30;

/** Steps from province to city and, when `level` is 'district', on to the district. */
export function RegionSheet({
  level,
  initialCity,
  selectedCode,
  onSelect,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(null);
  const { step, province, city } = selection ?? {
    step: initialCity ? level : 'province',
    province: initialCity?.province,
    city: initialCity,
  };

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  function submitRegion({ code }) {
    onSelect(code);
    closeSheet();
  }

  function selectCity({ code }) {
    const selectedCity = findCity(code);
    Keyboard.dismiss();
    setSearchText('');
    setSelection({ step: level, province: selectedCity.province, city: selectedCity });
    if (level === 'city') submitRegion(selectedCity);
  }

  function selectProvince(selectedProvince) {
    const isMunicipality = selectedProvince.cities.length === 1;
    if (isMunicipality) selectCity(selectedProvince.cities[0]);
    else setSelection({ step: 'city', province: selectedProvince });
  }

  function getChoices() {
    if (searchText.trim() !== '') {
      const matches = searchCities(searchText).slice(0, MAX_SEARCH_RESULT_COUNT);
      return { regions: matches, selectRegion: selectCity };
    }
    if (step === 'province') return { regions: PROVINCES, selectRegion: selectProvince };
    if (step === 'city') return { regions: province.cities, selectRegion: selectCity };
    return { regions: city.districts, selectRegion: submitRegion };
  }

  const { regions, selectRegion } = getChoices();
  const stepOptions = [
    { value: 'province', label: province?.[language] ?? t('addresses.regions.province') },
    province && { value: 'city', label: city?.[language] ?? t('addresses.regions.city') },
    city && level === 'district' && { value: 'district', label: t('addresses.regions.district') },
  ].filter(Boolean);

  function showStep(nextStep) {
    setSearchText('');
    setSelection({ step: nextStep, province, city });
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      contentKey={`${step}:${searchText}`}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('addresses.regions.search')}
          />
          <Chips options={stepOptions} value={step} onChange={showStep} />
        </>
      }
    >
      <View style={styles.options}>
        {regions.map((region) => (
          <OptionRow
            key={region.code}
            title={region[language]}
            subtitle={region.province?.[language]}
            isSelected={[province?.code, city?.code, selectedCode].includes(region.code)}
            onPress={() => selectRegion(region)}
          />
        ))}
        {regions.length === 0 && (
          <EmptyState
            icon="search"
            title={t('addresses.regions.noMatchTitle')}
            message={t('addresses.regions.noMatchMessage')}
          />
        )}
      </View>
    </Sheet>
  );
}

// The minimum height keeps the search field in place as the list shortens.
const styles = StyleSheet.create({ options: { gap: SPACING.sm, minHeight: 640 } });
