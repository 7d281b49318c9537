import { RefreshControl } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useManualRefetch } from './useManualRefetch';

/** Returns the pull-to-refresh control for `query`, or undefined without a query. */
export function useRefreshControl(query) {
  const { isRefetching, refetchQuery } = useManualRefetch(query);
  if (!query) return undefined;
  return (
    <RefreshControl
      refreshing={isRefetching}
      onRefresh={refetchQuery}
      tintColor={COLORS.accent}
      colors={[COLORS.accentFill]}
    />
  );
}
