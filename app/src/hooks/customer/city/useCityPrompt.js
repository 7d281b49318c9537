import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectLocationStatus } from '../../../store/positionSlice';
import { useBrowsingCity } from './useBrowsingCity';

/**
 * Opens the city picker when detection has ended without a city, and returns whether it has. Each
 * screen prompts only once, so that the picker can be dismissed.
 */
export function useCityPrompt() {
  const navigation = useNavigation();
  const { city } = useBrowsingCity();
  const needsManualChoice = useSelector(selectLocationStatus) === 'settled' && !city;
  const hasPromptedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!needsManualChoice || hasPromptedRef.current) return;
      hasPromptedRef.current = true;
      navigation.navigate('CityPicker');
    }, [navigation, needsManualChoice]),
  );

  return needsManualChoice;
}
