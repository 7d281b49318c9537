import { randomUUID } from 'expo-crypto';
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
  const [idempotencyKey] = useState(() => randomUUID());

  function updateItem(previousValues, values) {
    const changes = buildChanges(values, previousValues);
    return api.patch(getItemPath(itemType, previousValues.id), changes);
  }

  async function createItem(values) {
    const headers = { 'Idempotency-Key': idempotencyKey };
    const draft = await api.post(getCatalogPath(itemType), values, { headers });
    // After a lost reply, `draft` is the first attempt's, and lacks any edits made since.
    const isOutdated = Object.keys(pickChangedFields(values, draft)).length > 0;
    return isOutdated ? updateItem(draft, values) : draft;
  }

  async function saveItem({ values, shouldPublish }) {
    const savedItem = baseline ? await updateItem(baseline, values) : await createItem(values);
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
