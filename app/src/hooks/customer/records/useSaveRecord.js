import { useQueryClient } from '@tanstack/react-query';
import { api } from '../../../api/httpClient';
import { useApiMutation } from '../../common/useApiMutation';
import { updateCachedRecords } from './useOwnedRecords';

function upsertRecord(records, savedRecord) {
  const updatedRecords = records.map((record) => {
    if (record.id === savedRecord.id) return savedRecord;
    return savedRecord.isDefault ? { ...record, isDefault: false } : record;
  });
  return updatedRecords.includes(savedRecord) ? updatedRecords : [...updatedRecords, savedRecord];
}

export function sendRecord(path, { id, ...fields }) {
  return id ? api.patch(`${path}/${id}`, fields) : api.post(path, fields);
}

/** `mutate({ id, ...fields })` updates a record at `path`, or creates one when there is no `id`. */
export function useSaveRecord(path, form) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (record) => sendRecord(path, record),
    onSuccess: (savedRecord) =>
      updateCachedRecords(queryClient, path, (records) => upsertRecord(records, savedRecord)),
    invalidates: [path],
    form,
  });
}
