import { useQueryClient } from '@tanstack/react-query';
import { listCachedRows } from '../../../api/cachedRecords';
import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryOptions';
import { useApiQuery } from '../../common/useApiQuery';
import { getCatalogPath, getItemPath } from './catalogPaths';

function findListedItem(queryClient, itemType, itemId) {
  const items = listCachedRows(queryClient, getCatalogPath(itemType), { type: 'active' });
  return items.find((item) => item.id === itemId);
}

/** Reads the item to edit, starting from its row in the list. Without `itemId` it reads nothing. */
export function useCatalogItem(itemType, itemId) {
  const queryClient = useQueryClient();
  return useApiQuery(getItemPath(itemType, itemId), {
    ...TRANSIENT_QUERY_OPTIONS,
    // A copy left by an earlier edit would be older than the row.
    gcTime: 0,
    enabled: Boolean(itemId),
    initialData: () => findListedItem(queryClient, itemType, itemId),
  });
}
