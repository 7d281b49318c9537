import { useQueryClient } from '@tanstack/react-query';
import { api } from '../../../api/httpClient';
import { useApiMutation } from '../../common/useApiMutation';
import { updateCachedRecords } from './useOwnedRecords';

/** `mutate(id)` deletes a record at `path`. */
export function useDeleteRecord(path) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (id) => api.delete(`${path}/${id}`),
    onSuccess: (_body, id) =>
      updateCachedRecords(queryClient, path, (records) =>
        records.filter((record) => record.id !== id),
      ),
    invalidates: [path],
  });
}
