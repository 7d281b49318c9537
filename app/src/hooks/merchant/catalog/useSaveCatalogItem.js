import { useState } from 'react';
import { api } from '../../../api/httpClient';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import { useApiMutation } from '../../common/useApiMutation';
import { getCatalogPath, getItemPath, listAffectedPaths } from './catalogPaths';

function buildChanges(values, baseline) {
  const changes = pickChangedFields(values, baseline);
  return 'stock' in changes ? { ...changes, expectedStock: baseline.stock } : changes;
}

/** `mutate({ values, shouldPublish })` creates an item, or updates `item`, then publishes it. */
export function useSaveCatalogItem({ itemType, item, form }) {
  // The values when the form opened or last saved. Comparing with a refetched `item` instead would
  // make an untouched stock look edited, and undo a sale.
  const [baseline, setBaseline] = useState(item);

  async function saveItem({ values, shouldPublish }) {
    const savedItem = baseline
      ? await api.patch(getItemPath(itemType, baseline.id), buildChanges(values, baseline))
      : await api.post(getCatalogPath(itemType), values);
    // If publishing fails, the retry updates this item instead of creating another.
    setBaseline({ ...values, id: savedItem.id });
    return shouldPublish ? api.post(`${getItemPath(itemType, savedItem.id)}/publish`) : savedItem;
  }

  return useApiMutation({
    mutationFn: saveItem,
    invalidates: listAffectedPaths(itemType),
    form,
    onError(error) {
      if (error.code !== 'PRODUCT_STOCK_CHANGED') return;
      setBaseline({ ...baseline, stock: error.details.stock });
    },
  });
}
