import { api, httpClient } from '@milepost/app/src/api/httpClient';
import { buildQueryOptions } from '@milepost/app/src/api/queryOptions';
import { setServerUrl } from '@milepost/app/src/api/serverUrl';
import { store } from '@milepost/app/src/store';
import { endSession, selectUser, setSession } from '@milepost/app/src/store/sessionSlice';
import { QueryClient } from '@tanstack/react-query';
import { AxiosError, getAdapter } from 'axios';
import { setUpFixtureServer } from './support/fixtureServer.js';

const fixtures = setUpFixtureServer();
const sendToServer = getAdapter('http');
const adapterSpy = jest.fn();

beforeEach(() => {
  setServerUrl(fixtures.serverUrl);
  httpClient.defaults.adapter = adapterSpy.mockReset().mockImplementation(sendToServer);
});

function countRefreshRequests() {
  return adapterSpy.mock.calls.filter(([config]) => config.url === '/auth/refresh').length;
}

test('four requests that get a 401 together share one refresh, and all succeed', async () => {
  store.dispatch(setSession({ ...fixtures.customer, accessToken: 'expired' }));

  const paths = ['/me', '/cars', '/addresses', '/orders'];
  const responses = await Promise.all(paths.map((path) => httpClient.get(path)));

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
  expect(countRefreshRequests()).toBe(1);
});

test('a refused refresh ends the session', async () => {
  store.dispatch(
    setSession({ ...fixtures.customer, accessToken: 'expired', refreshToken: 'revoked' }),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(selectUser(store.getState())).toBeNull();
});

test('a refresh whose reply is lost keeps the session usable', async () => {
  store.dispatch(setSession({ ...fixtures.customer, accessToken: 'expired' }));
  adapterSpy.mockImplementationOnce(sendToServer).mockImplementationOnce(async (config) => {
    await sendToServer(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'OFFLINE' });

  await expect(api.get('/me')).resolves.toMatchObject({ id: fixtures.customer.user.id });
});

test('a reply that arrives after sign-out is discarded', async () => {
  store.dispatch(setSession(fixtures.customer));
  adapterSpy.mockImplementationOnce((config) => {
    store.dispatch(endSession());
    return sendToServer(config);
  });

  await expect(api.get('/cars')).rejects.toMatchObject({ code: 'SESSION_CHANGED' });
});

test('a refresh that finishes after sign-out does not restore the session', async () => {
  store.dispatch(setSession({ ...fixtures.customer, accessToken: 'expired' }));
  adapterSpy.mockImplementationOnce(sendToServer).mockImplementationOnce((config) => {
    store.dispatch(endSession());
    return sendToServer(config);
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'SESSION_CHANGED' });

  expect(selectUser(store.getState())).toBeNull();
});

test.each([
  ['a web page', '<html>Down for maintenance</html>'],
  ['truncated JSON', '{"items":[{"id":'],
])('a 200 response that holds %s is rejected', async (_name, data) => {
  store.dispatch(setSession(fixtures.customer));
  adapterSpy.mockImplementationOnce(async (config) => ({ status: 200, data, config }));

  await expect(api.get('/cars')).rejects.toMatchObject({ code: 'UNEXPECTED_RESPONSE' });
});

test('a record that answered 404 stays removed when a later refetch fails', async () => {
  store.dispatch(setSession(fixtures.customer));
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always' } },
  });
  const queryOptions = buildQueryOptions(`/news/${fixtures.product.id}`);
  queryClient.setQueryData(queryOptions.queryKey, { title: 'Withdrawn' });
  await queryClient.prefetchQuery(queryOptions);

  adapterSpy.mockImplementationOnce(async (config) => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  await expect(queryClient.fetchQuery(queryOptions)).rejects.toMatchObject({ status: 404 });
});
