import { httpClient } from '@milepost/app/src/api/httpClient';
import { AxiosError } from 'axios';

export const UNUSED_SERVER_URL = 'https://milepost.invalid';

/** Fails every request as a phone without a network does, before any socket is opened. */
export function disconnectNetwork() {
  httpClient.defaults.adapter = async (config) => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}
