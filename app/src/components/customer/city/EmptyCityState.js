import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Card } from '../../common/layout/Card';
import { CitySuggestions } from './CitySuggestions';

/** Says that the browsed city has no shops, and leads to the cities that have some. */
export function EmptyCityState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { city } = useBrowsingCity();
  return (
    <Card>
      <View>
        <AppText variant="heading">{t('city.empty.title', { city: city[language] })}</AppText>
        <AppText color={COLORS.textSecondary}>{t('city.empty.message')}</AppText>
      </View>
      <CitySuggestions currentCity={city} />
      <Button
        isCompact
        variant="tint"
        title={t('city.chooseAnother')}
        onPress={() => navigation.navigate('CityPicker')}
      />
    </Card>
  );
}
