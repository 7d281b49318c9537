import { useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectLocationStatus } from '../../../store/positionSlice';
import { useCityDetection } from '../city/useCityDetection';
import { useCityPrompt } from '../city/useCityPrompt';
import { useIsCityEmpty } from '../city/useIsCityEmpty';
import { useCityOffers } from '../offers/useCityOffers';

/** Finds the city and reads its offers. `activeQueries.refetch` refreshes every card on Home. */
export function useHome() {
  const queryClient = useQueryClient();
  useCityDetection();
  useCityPrompt();

  // The position decides which city is fetched and which of its rows are saved.
  const isLocationSettled = useSelector(selectLocationStatus) === 'settled';
  const cityOffers = useCityOffers({ enabled: isLocationSettled });
  const isCityEmpty = useIsCityEmpty(cityOffers);

  return {
    cityOffers,
    isCityEmpty,
    activeQueries: {
      refetch: (options) => queryClient.refetchQueries({ type: 'active' }, options),
    },
  };
}
