import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../../components/common/feedback/EmptyState';
import { SearchField } from '../../../components/common/fields/SearchField';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { CityOption } from '../../../components/customer/city/CityOption';
import { CurrentLocationButton } from '../../../components/customer/city/CurrentLocationButton';
import { COLORS, SPACING } from '../../../constants/theme';
import { useCityOptions } from '../../../hooks/customer/city/useCityOptions';
import { selectCityCode, setManualCity } from '../../../store/citySlice';

export function CityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const selectedCityCode = useSelector(selectCityCode);
  const [searchText, setSearchText] = useState('');
  const options = useCityOptions(searchText);

  function updateSearchText(text) {
    setSearchText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function chooseCity(city) {
    dispatch(setManualCity(city.code));
    navigation.goBack();
  }

  const header = (
    <Header title={t('city.picker.title')}>
      <SearchField
        placeholder={t('city.picker.search')}
        value={searchText}
        onChangeText={updateSearchText}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <FlatList
        ref={listRef}
        data={options}
        keyExtractor={({ city }) => city.code}
        renderItem={({ item }) => (
          <CityOption
            {...item}
            isSelected={item.city.code === selectedCityCode}
            onPress={() => chooseCity(item.city)}
          />
        )}
        ListHeaderComponent={searchText === '' ? <CurrentLocationButton /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('city.picker.noMatchTitle')}
            message={t('city.picker.noMatchMessage')}
          />
        }
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACING.lg }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: COLORS.surface },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
