import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryClient } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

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

export function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => getRetentionRank(second) - getRetentionRank(first))
    .filter((query) => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= MAX_CACHE_LENGTH;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'luumo.cache',
    serialize: serializeCache,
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
