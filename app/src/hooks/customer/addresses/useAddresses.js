import { useOwnedRecords } from '../records/useOwnedRecords';
import { useSaveRecord } from '../records/useSaveRecord';

export const ADDRESSES_PATH = '/addresses';

/** `data.items` holds all of the account's addresses, with the default first. */
export function useAddresses() {
  return useOwnedRecords(ADDRESSES_PATH);
}

export function useSaveAddress(form) {
  return useSaveRecord(ADDRESSES_PATH, form);
}
