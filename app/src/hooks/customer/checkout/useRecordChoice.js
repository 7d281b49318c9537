import { useState } from 'react';

/**
 * Returns `[id, setId]` for a choice among the cars or addresses of `query`. Undefined follows the
 * default record. A record that has been deleted gives null, never another record.
 */
export function useRecordChoice(query, initialId) {
  const [chosenId, setChosenId] = useState(initialId);
  const isChosen = (record) => (chosenId === undefined ? record.isDefault : record.id === chosenId);
  return [query.data?.items.find(isChosen)?.id ?? null, setChosenId];
}
