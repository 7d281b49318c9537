import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Returns a function that opens the form at `formRouteName`. When the form closes with a record
 * that was not among `records`, `onAdded` receives its ID.
 */
export function useAddRecord({ formRouteName, records, onAdded }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const previousIdsRef = useRef(null);

  useEffect(() => {
    // `isFocused` can still be true in the render that follows opening the form.
    if (!isFocused || !navigation.isFocused()) return;
    const previousIds = previousIdsRef.current;
    previousIdsRef.current = null;
    const addedRecord = previousIds && records.find(({ id }) => !previousIds.includes(id));
    if (addedRecord) onAdded(addedRecord.id);
  }, [isFocused, navigation, records, onAdded]);

  return function openForm() {
    previousIdsRef.current = records.map(({ id }) => id);
    navigation.navigate(formRouteName);
  };
}
