import { usePagedQuery } from '../../common/usePagedQuery';
import { getCatalogPath } from './catalogPaths';

/** Polled, because customers change the stock and the claim counts. */
export function useCatalogItems(itemType, status, { enabled }) {
  return usePagedQuery(getCatalogPath(itemType), { params: { status }, isPolled: true, enabled });
}
