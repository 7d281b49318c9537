import axios from 'axios';
import { i18n } from '../locales/i18n';
import { getSession, setSession } from './session';

const API_URL = '/api/v1';
const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves to the response body, or rejects with a displayable Error that has the API's `code`. */
export const api = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

function prepareRequest(config) {
  config.session = getSession();
  config.headers.set('Accept-Language', i18n.language);
  if (config.session) config.headers.set('Authorization', `Bearer ${config.session.accessToken}`);
  return config;
}

function handleFailure({ config, response }) {
  // A late 401 for an earlier session must not end the current one.
  if (response?.status === 401 && config.session === getSession()) setSession(null);
  const { code, message = i18n.t('errors.network') } = response?.data ?? {};
  throw Object.assign(new Error(message), { code });
}

api.interceptors.request.use(prepareRequest);
api.interceptors.response.use((response) => response.data, handleFailure);

export function getMediaUrl(mediaKey, size = 'full') {
  return `${API_URL}/media/${mediaKey}?size=${size}`;
}
