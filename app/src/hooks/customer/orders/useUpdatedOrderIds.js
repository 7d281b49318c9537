import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { markOrdersSeen } from '../../../store/readMarksSlice';
import { useUnseenUpdates } from './useUnseenUpdates';

function isOrdersTabSelected({ routes, index }) {
  return routes[index].name === 'Orders';
}

/**
 * Returns the orders that the Orders tab marks as updated. The marks outlast a visit to one order's
 * detail, and clear when the customer selects another tab.
 */
export function useUpdatedOrderIds(summary) {
  const dispatch = useDispatch();
  const unseenUpdates = useUnseenUpdates(summary);
  const navigation = useNavigation();

  // A listener, unlike useNavigationState, does not re-render the list at each change of tab.
  const wasTabSelectedRef = useRef(isOrdersTabSelected(navigation.getState()));
  useEffect(() => {
    return navigation.addListener('state', ({ data }) => {
      const isTabSelected = isOrdersTabSelected(data.state);
      const hasLeftTab = wasTabSelectedRef.current && !isTabSelected;
      if (hasLeftTab && unseenUpdates.length > 0) dispatch(markOrdersSeen(unseenUpdates));
      wasTabSelectedRef.current = isTabSelected;
    });
  }, [dispatch, navigation, unseenUpdates]);

  return unseenUpdates.map((update) => update.id);
}
