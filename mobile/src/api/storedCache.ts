import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { accountStorage, keep } from '../lib/storage';
import { cacheLifeMs, queryClient } from './cache';

const storageKey = 'queries';
const saveDelayMs = 500;

/** Bounds the stored copy, which shares a browser's few megabytes with the drafts. */
const kept = { queries: 150, pages: 2 };

function firstPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, kept.pages), pageParams: pageParams.slice(0, kept.pages) };
}

function snapshot(): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined && Date.now() - state.dataUpdatedAt < cacheLifeMs,
    serializeData: firstPages,
  });
  return {
    mutations: [],
    queries: queries
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, kept.queries)
      // The last good data is kept as stale, without the failure of a later refetch.
      .map((query) => ({
        ...query,
        state: {
          ...query.state,
          status: 'success',
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        },
      })),
  };
}

/**
 * Restores this person's reads before the first render, and keeps them on the device.
 * The returned function wipes them, there and in memory. TanStack's persister would restore
 * them only after that render, and dehydrate the whole cache at every change.
 */
export function keepCacheStored(accountId: string): () => void {
  const storage = accountStorage(accountId);
  const stored = storage.getString(storageKey);
  if (stored) hydrate(queryClient, JSON.parse(stored) as DehydratedState);

  let timer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    timer = undefined;
    // When storage is full, what can be read again makes way for drafts.
    if (!keep(storage, storageKey, JSON.stringify(snapshot()))) storage.remove(storageKey);
  }
  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated') timer ??= setTimeout(save, saveDelayMs);
  });

  return () => {
    stopSaving();
    clearTimeout(timer);
    storage.remove(storageKey);
    queryClient.clear();
  };
}
