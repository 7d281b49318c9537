import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { markOrdersSeen } from '../../../store/readMarksSlice';
import { useUnseenUpdates } from './useUnseenUpdates';

/**
 * Returns the orders that the Orders tab marks as updated. The marks outlast a visit to one order's
 * detail, and clear when the customer selects another tab.
 */
export function useUpdatedOrderIds(summary) {
  const dispatch = useDispatch();
  const unseenUpdates = useUnseenUpdates(summary);
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index].name === 'Orders');

  const wasTabSelectedRef = useRef(isTabSelected);
  useEffect(() => {
    if (wasTabSelectedRef.current && !isTabSelected) dispatch(markOrdersSeen(unseenUpdates));
    wasTabSelectedRef.current = isTabSelected;
  }, [dispatch, isTabSelected, unseenUpdates]);

  return unseenUpdates.map((update) => update.id);
}
