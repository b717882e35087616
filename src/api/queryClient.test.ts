import {createFakeServices} from '../../test/fakeServices';
import {ApiError} from './errors';
import {createQueryClient, removeUnusedQueries} from './queryClient';

const queryKey = ['example'];
const DAY_MS = 24 * 60 * 60 * 1000;

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

async function cacheData(data, options = {}) {
  await createQueryClient(services, 'user-1').fetchQuery({
    queryKey,
    queryFn: () => data,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(1);
}

function readOfflineAfterRestart(userId = 'user-1') {
  const queryFn = () => Promise.reject(new ApiError('network_error'));
  return createQueryClient(services, userId).fetchQuery({queryKey, queryFn, retry: false});
}

test('fetched data is available offline after a restart', async () => {
  await cacheData('cached');

  await expect(readOfflineAfterRestart()).resolves.toBe('cached');
});

test('data set after a mutation is available offline after a restart', async () => {
  createQueryClient(services, 'user-1').setQueryData(queryKey, 'updated');
  await jest.advanceTimersByTimeAsync(1);

  await expect(readOfflineAfterRestart()).resolves.toBe('updated');
});

test('another account cannot read the cache', async () => {
  await cacheData('cached');

  await expect(readOfflineAfterRestart('user-2')).rejects.toThrow(ApiError);
});

test('a query can opt out of persistence', async () => {
  await cacheData('cached', {meta: {isPersisted: false}});

  expect(services.keyValueStore.rows.size).toBe(0);
});

test('data above the row limit is stored as a file', async () => {
  await cacheData('x'.repeat(3_000_000));

  expect(services.fileStore.files.size).toBe(1);
  await expect(readOfflineAfterRestart()).resolves.toHaveLength(3_000_000);
});

test('a device clock set years ahead does not discard the cache', async () => {
  await cacheData('cached');
  jest.setSystemTime(Date.now() + 3650 * DAY_MS);

  await expect(readOfflineAfterRestart()).resolves.toBe('cached');
});

test.each([
  [29, 1],
  [31, 0],
])('the clean-up after %i days leaves %i rows', async (dayCount, expectedRowCount) => {
  await cacheData('cached');
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

  await removeUnusedQueries(services, 'user-1');

  expect(services.keyValueStore.rows.size).toBe(expectedRowCount);
});
