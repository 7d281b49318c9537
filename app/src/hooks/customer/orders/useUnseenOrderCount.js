import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasOrderBaseline, setOrderBaseline } from '../../../store/readMarksSlice';
import { useOrderPolling } from './useOrderPolling';
import { useUnseenUpdates } from './useUnseenUpdates';

function listClosedOrderUpdates({ shopUpdates, openOrders }) {
  return shopUpdates.filter((update) => !openOrders.some((order) => order.id === update.id));
}

/** The count on the Orders tab. The tab navigator stays mounted, so it polls on every screen. */
export function useUnseenOrderCount() {
  const dispatch = useDispatch();
  const summary = useOrderPolling();
  const hasBaseline = useSelector(selectHasOrderBaseline);

  useEffect(() => {
    if (summary && !hasBaseline) dispatch(setOrderBaseline(listClosedOrderUpdates(summary)));
  }, [dispatch, summary, hasBaseline]);

  return useUnseenUpdates(summary).length;
}
