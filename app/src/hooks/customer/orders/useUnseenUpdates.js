import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  getOrderVersion,
  selectHasOrderBaseline,
  selectSeenOrderVersions,
} from '../../../store/readMarksSlice';

/** Returns the entries of `summary.shopUpdates` that the customer has not seen. */
export function useUnseenUpdates(summary) {
  const hasBaseline = useSelector(selectHasOrderBaseline);
  const seenVersions = useSelector(selectSeenOrderVersions);
  return useMemo(() => {
    if (!summary || !hasBaseline) return [];
    return summary.shopUpdates.filter((update) => !seenVersions.includes(getOrderVersion(update)));
  }, [summary, hasBaseline, seenVersions]);
}
