import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { getCachedRecordIds } from './useOwnedRecords';

/**
 * Returns a function that opens the form at `formRouteName`. When that form closes after adding a
 * record at `path`, `onAdded` receives its ID.
 */
export function useAddRecord({ path, formRouteName, onAdded }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const previousIdsRef = useRef(undefined);

  useEffect(() => {
    function reportAddedRecord() {
      const previousIds = previousIdsRef.current;
      if (!previousIds) return;
      previousIdsRef.current = undefined;
      // Focus returns before the screen has rendered the new record, so this reads the cache.
      const addedId = getCachedRecordIds(queryClient, path).findLast(
        (id) => !previousIds.includes(id),
      );
      if (addedId) onAdded(addedId);
    }

    return navigation.addListener('focus', reportAddedRecord);
  }, [navigation, queryClient, path, onAdded]);

  return function openForm() {
    previousIdsRef.current = getCachedRecordIds(queryClient, path);
    navigation.navigate(formRouteName);
  };
}
