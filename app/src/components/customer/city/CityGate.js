import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { useCityPrompt } from '../../../hooks/customer/city/useCityPrompt';
import { EmptyState } from '../../common/feedback/EmptyState';

/** Renders `children` once a city is known, and opens the picker if detection finds none. */
export function CityGate({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city } = useBrowsingCity();
  const needsManualChoice = useCityPrompt();

  if (city) return children;
  return (
    <EmptyState
      icon="location-outline"
      title={needsManualChoice ? t('city.gate.title') : t('city.gate.locating')}
      message={t('city.gate.message')}
      action={{ title: t('city.gate.action'), onPress: () => navigation.navigate('CityPicker') }}
    />
  );
}
