import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../constants/timing';
import { i18n } from '../locales/i18n';
import { store } from '../store';
import { endSession, setSession } from '../store/sessionSlice';
import { showErrorToast } from '../utils/toasts';
import { convertAxiosError, createUnexpectedResponseError, RequestError } from './RequestError';
import { getApiUrl } from './serverUrl';

/**
 * The app's only axios instance. It sends the access token unless the request config has
 * `isAnonymous: true`, and rejects with a RequestError.
 */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Refresh token → the refresh in progress, which concurrent 401 responses share. */
const pendingRefreshes = new Map();

function getSession() {
  return store.getState().session;
}

/** Rejects a reply that arrives after its session ended, so it cannot reach another account. */
function assertSessionIsCurrent(session) {
  if (session && session.refreshToken !== getSession().refreshToken) {
    throw new RequestError({
      code: 'SESSION_CHANGED',
      message: i18n.t('common.errors.sessionEnded'),
    });
  }
}

async function refreshSession(session) {
  const { refreshToken } = session;
  try {
    const config = { isAnonymous: true, session };
    const response = await httpClient.post('/auth/refresh', { refreshToken }, config);
    store.dispatch(setSession(response.data));
  } finally {
    pendingRefreshes.delete(refreshToken);
  }
}

async function retryWithNewAccessToken(config) {
  const { session } = config;
  const isAlreadyRefreshed = session.accessToken !== getSession().accessToken;
  if (!isAlreadyRefreshed && !pendingRefreshes.has(session.refreshToken)) {
    pendingRefreshes.set(session.refreshToken, refreshSession(session));
  }
  await pendingRefreshes.get(session.refreshToken);
  return httpClient.request({ ...config, isRetry: true });
}

function prepareRequest(config) {
  config.baseURL ??= getApiUrl();
  config.headers.set('Accept-Language', i18n.language);
  if (!config.isAnonymous) {
    config.session = getSession();
    config.headers.set('Authorization', `Bearer ${config.session.accessToken}`);
  }
  return config;
}

function handleResponse(response) {
  assertSessionIsCurrent(response.config.session);
  // axios leaves a body that is not JSON, such as a proxy's maintenance page, as a string.
  const isUnparsed = typeof response.data === 'string' && response.data !== '';
  if (isUnparsed) throw createUnexpectedResponseError();
  return response;
}

function handleFailure(axiosError) {
  if (axios.isCancel(axiosError)) throw axiosError;
  const { config } = axiosError;
  assertSessionIsCurrent(config.session);

  const error = convertAxiosError(axiosError);
  if (error.code === 'OFFLINE') onlineManager.setOnline(false);
  if (error.status === 401 && config.session?.refreshToken) {
    if (!config.isAnonymous && !config.isRetry) return retryWithNewAccessToken(config);
    store.dispatch(endSession());
    showErrorToast(error.message);
  }
  throw error;
}

httpClient.interceptors.request.use(prepareRequest);
httpClient.interceptors.response.use(handleResponse, handleFailure);

async function requestBody(config) {
  return (await httpClient.request(config)).data;
}

/** Shorthands for `httpClient` that resolve to the response body. */
export const api = {
  get: (url, config) => requestBody({ method: 'get', url, ...config }),
  post: (url, data = {}, config) => requestBody({ method: 'post', url, data, ...config }),
  put: (url, data = {}, config) => requestBody({ method: 'put', url, data, ...config }),
  patch: (url, data, config) => requestBody({ method: 'patch', url, data, ...config }),
  delete: (url, data, config) => requestBody({ method: 'delete', url, data, ...config }),
};
