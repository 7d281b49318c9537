import { useOwnedRecords } from '../records/useOwnedRecords';
import { useSaveRecord } from '../records/useSaveRecord';

export const CARS_PATH = '/cars';

/** `data.items` holds all of the account's cars, with the default first. */
export function useCars(options) {
  return useOwnedRecords(CARS_PATH, options);
}

export function useSaveCar(form) {
  return useSaveRecord(CARS_PATH, form);
}
