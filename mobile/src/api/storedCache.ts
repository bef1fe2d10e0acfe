import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClient,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from '../lib/storage';
import { cacheLifeMs, queryClient } from './cache';

const storageKey = 'queries';

/** Bounds the stored copy, which shares a browser's few megabytes with the drafts. */
const kept = { queries: 150, pages: 2 };

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serialize(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, kept.queries)
    .map(({ state: { data, ...state }, ...query }) => ({
      ...query,
      state: {
        ...state,
        // The last good data is kept, without the failure of a later refetch.
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
        data: isPaged(data)
          ? {
              pages: data.pages.slice(0, kept.pages),
              pageParams: data.pageParams.slice(0, kept.pages),
            }
          : data,
      },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Keeps this person's reads on the device. The returned function wipes them, there and in memory. */
export function keepCacheStored(accountId: string): () => void {
  const storage = accountStorage(accountId);
  let wiped = false;

  const [stopStoring] = persistQueryClient({
    queryClient,
    maxAge: cacheLifeMs,
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
    persister: createAsyncStoragePersister({
      key: storageKey,
      serialize,
      retry: removeOldestQuery,
      storage: {
        getItem: (key) => storage.getString(key),
        // Writes are throttled, so one can come after the wipe.
        setItem: (key, value) => wiped || storage.set(key, value),
        removeItem: (key) => void storage.remove(key),
      },
    }),
  });

  return () => {
    wiped = true;
    stopStoring();
    storage.remove(storageKey);
    queryClient.clear();
  };
}
