import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { AxiosError } from 'axios';

import { httpClient } from '../../mobile/src/services/httpClient';
import { queryClient } from '../../mobile/src/services/queryClient';
import { clearQueryCache, persistOptions } from '../../mobile/src/services/queryPersister';
import { clearSession, saveSession } from '../../mobile/src/services/sessionStore';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const SESSION = { token: 'session-token', user: { id: 'user-1' } };
const FEED_KEY = ['listings', 'feed'];

function saveCache() {
  return persistQueryClientSave({ ...persistOptions, queryClient });
}

function restoreCache() {
  queryClient.clear();
  return persistQueryClientRestore({ ...persistOptions, queryClient });
}

/** Caches 3,000 listings of three-byte characters, each newer than the one before. */
function cacheManyListings() {
  const startTime = Date.now();
  for (let index = 1; index <= 3000; index++) {
    queryClient.setQueryData(['listings', 'detail', index], '’'.repeat(2000), {
      updatedAt: startTime + index,
    });
  }
}

function failFeedRefetch() {
  queryClient.setQueryData(FEED_KEY, 'saved feed');
  const adapter = (config) => Promise.reject(new AxiosError('failed', 'ERR_NETWORK', config));
  return queryClient.prefetchQuery({
    queryKey: FEED_KEY,
    queryFn: () => httpClient.get('/listings', { adapter }),
    staleTime: 0,
    retry: false,
  });
}

beforeEach(() => saveSession(SESSION));
afterEach(clearQueryCache);

test('the stored cache stays under Android’s value limit', async () => {
  cacheManyListings();
  await saveCache();
  const json = await AsyncStorage.getItem('luumo.cache');
  expect(Buffer.byteLength(json)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('a full cache drops its oldest queries', async () => {
  cacheManyListings();
  await saveCache();
  await restoreCache();
  expect(queryClient.getQueryData(['listings', 'detail', 1])).toBeUndefined();
  expect(queryClient.getQueryData(['listings', 'detail', 3000])).toBeDefined();
});

test('a full cache keeps an old pinned query', async () => {
  const meta = { isPinned: true };
  await queryClient.prefetchQuery({ queryKey: FEED_KEY, queryFn: () => 'saved feed', meta });
  cacheManyListings();
  await saveCache();
  await restoreCache();
  expect(queryClient.getQueryData(FEED_KEY)).toBe('saved feed');
});

test('a long list is restored with its first three pages', async () => {
  queryClient.setQueryData(FEED_KEY, { pages: ['a', 'b', 'c', 'd'], pageParams: [0, 1, 2, 3] });
  await saveCache();
  await restoreCache();
  expect(queryClient.getQueryData(FEED_KEY)).toEqual({
    pages: ['a', 'b', 'c'],
    pageParams: [0, 1, 2],
  });
});

test('a query whose refetch failed keeps its data', async () => {
  await failFeedRefetch();
  await saveCache();
  await restoreCache();
  expect(queryClient.getQueryData(FEED_KEY)).toBe('saved feed');
});

test('the token of a failed request is not stored', async () => {
  await failFeedRefetch();
  const { error } = queryClient.getQueryState(FEED_KEY);
  expect(error.config.headers.Authorization).toContain(SESSION.token);
  await saveCache();
  expect(await AsyncStorage.getItem('luumo.cache')).not.toContain(SESSION.token);
});

test('a user’s cache is not restored without their session', async () => {
  queryClient.setQueryData(['conversations'], 'private');
  await saveCache();
  await clearSession();
  await restoreCache();
  expect(queryClient.getQueryData(['conversations'])).toBeUndefined();
});
