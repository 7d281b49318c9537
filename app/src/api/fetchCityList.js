import { HttpStatusCode } from 'axios';
import { httpClient } from './httpClient';

const ACCEPTED_STATUSES = [HttpStatusCode.Ok, HttpStatusCode.NotModified];

/**
 * The query function of a city's whole list. It sends no token, and revalidates the cached data by
 * its `etag`: an unchanged list resolves to the same object.
 */
export async function fetchCityList(path, params, { client, queryKey, signal }) {
  const cachedList = client.getQueryData(queryKey);
  const response = await httpClient.get(path, {
    params,
    signal,
    isAnonymous: true,
    headers: { 'If-None-Match': cachedList?.etag },
    validateStatus: (status) => ACCEPTED_STATUSES.includes(status),
  });
  if (response.status === HttpStatusCode.NotModified) return cachedList;
  return { ...response.data, etag: response.headers.etag };
}
