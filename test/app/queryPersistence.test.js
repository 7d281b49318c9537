import { openCacheStorage } from '@milepost/app/src/api/cacheStorage';
import { persistQueries, restoreQueries } from '@milepost/app/src/api/queryPersistence';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

beforeEach(() => AsyncStorage.clear());

/** Creates a query client as an app start does. */
async function startClient(accountId = 'first-account') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cacheStorage = await openCacheStorage(accountId);
  restoreQueries(queryClient, cacheStorage);
  persistQueries(queryClient, cacheStorage);
  return queryClient;
}

async function listStoredByteCounts() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([key, value]) => Buffer.byteLength(key + value));
}

function buildPagedData(pageCount, rowText = '') {
  const pages = Array.from({ length: pageCount }, (_, pageIndex) => ({
    items: Array.from({ length: 20 }, (_, rowIndex) => ({
      id: pageIndex * 20 + rowIndex,
      rowText,
    })),
    nextCursor: `page-${pageIndex + 1}`,
  }));
  return { pages, pageParams: pages.map((_, pageIndex) => `page-${pageIndex}`) };
}

function fillCache(queryClient) {
  for (let index = 0; index < 12; index += 1)
    queryClient.setQueryData(['filler', index], '车'.repeat(200_000));
}

async function restoreRowIds(queryKey) {
  const { pages } = (await startClient()).getQueryData(queryKey);
  return pages.flatMap((page) => page.items.map((item) => item.id));
}

test('a long list keeps its first 200 rows', async () => {
  (await startClient()).setQueryData(['orders'], buildPagedData(15));

  expect(await restoreRowIds(['orders'])).toEqual([...Array(200).keys()]);
});

test('a list of large rows is cut to under 1 MB', async () => {
  (await startClient()).setQueryData(['news'], buildPagedData(2, '车'.repeat(20_000)));

  expect(await restoreRowIds(['news'])).toEqual([...Array(12).keys()]);
  expect(Math.max(...(await listStoredByteCounts()))).toBeLessThan(1_000_000);
});

test('the saved cache stays under 4 MB', async () => {
  fillCache(await startClient());

  const totalBytes = (await listStoredByteCounts()).reduce((sum, byteCount) => sum + byteCount);
  expect(totalBytes).toBeGreaterThan(2_000_000);
  expect(totalBytes).toBeLessThan(4_000_000);
});

test('a pinned query is never evicted', async () => {
  const queryClient = await startClient();
  await queryClient.prefetchQuery({
    queryKey: ['summary'],
    queryFn: () => 'open orders',
    meta: { isPinned: true },
  });

  fillCache(await startClient());

  expect((await startClient()).getQueryData(['summary'])).toBe('open orders');
});

test('a record that answers 404 is removed from the device', async () => {
  const queryClient = await startClient();
  queryClient.setQueryData(['news', 'withdrawn'], 'article');

  await queryClient.prefetchQuery({
    queryKey: ['news', 'withdrawn'],
    queryFn: () => Promise.reject({ status: 404 }),
  });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('opening the cache of another account deletes the previous one', async () => {
  (await startClient('first-account')).setQueryData(['cars'], ['粤B12345']);

  await startClient('second-account');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each(['{"queryKey":["news"],"da', 'null', '{}'])(
  'the corrupt entry "%s" is deleted, and the others open',
  async (json) => {
    (await startClient()).setQueryData(['cars'], ['粤B12345']);
    await AsyncStorage.setItem('query:1:first-account:["news"]', json);

    const queryClient = await startClient();

    expect(queryClient.getQueryData(['cars'])).toEqual(['粤B12345']);
    expect(await AsyncStorage.getAllKeys()).toEqual(['query:1:first-account:["cars"]']);
  },
);

test('an unreadable cache opens empty', async () => {
  (await startClient()).setQueryData(['cars'], ['粤B12345']);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('SQLITE_CORRUPT'));

  expect((await startClient()).getQueryCache().getAll()).toEqual([]);
});

test('the cache opens on a full disk', async () => {
  (await startClient()).setQueryData(['cars'], ['粤B12345']);
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  expect((await startClient()).getQueryData(['cars'])).toEqual(['粤B12345']);
});
