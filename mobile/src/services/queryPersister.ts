import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryClient } from './queryClient';
import { sessionStore } from './sessionStore';

type StoredQuery = DehydratedState['queries'][number];

interface StoredCache extends PersistedClient {
  /** Undefined for a visitor's cache. */
  userId: string | undefined;
}

// Android cannot read a value over about 2 MB, and a character takes up to three bytes.
const MAX_CACHE_LENGTH = 600_000;
const MAX_STORED_PAGES = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_STORED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
      }
    : data;
  // An axios error holds its request's token, so errors are never stored.
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** A query with `meta: { isPinned: true }` outranks all others; the rest rank by recency. */
function getRetentionRank({ meta, state }: StoredQuery): number {
  return meta?.isPinned ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function getSessionUserId(): string | undefined {
  return sessionStore.getState().session?.user.id;
}

function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => getRetentionRank(second) - getRetentionRank(first))
    .filter((query) => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= MAX_CACHE_LENGTH;
    });
  const clientState = { mutations: [], queries };
  return JSON.stringify({
    ...client,
    clientState,
    userId: getSessionUserId(),
  } satisfies StoredCache);
}

/** The cache can outlive its session, as when a reinstall restores it without the token. */
function deserializeCache(json: string): PersistedClient {
  const { userId, ...client } = JSON.parse(json) as StoredCache;
  const isReadable = userId === undefined || userId === getSessionUserId();
  return isReadable ? client : { ...client, clientState: { mutations: [], queries: [] } };
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'luumo.cache',
    serialize: serializeCache,
    deserialize: deserializeCache,
  }),
  maxAge: 30 * 24 * 60 * 60 * 1000,
  buster: Constants.expoConfig?.version,
  // The default drops a query whose refetch failed, which is when its saved data matters most.
  dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
};

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
