import type { RecordKind, RecordRef } from '@marketplace/contract/records';
import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { ApiError } from '../lib/apiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** How long what was read stays available offline. */
export const cacheLifeMs = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: cacheLifeMs,
      retry: (failures, error) => error.isTransient && failures < 2,
    },
    // Offline, a write fails at once. It never waits to surprise someone later.
    mutations: { networkMode: 'always' },
  },
});

const lists = 'list';

/** The key of one record, or of a part of it. */
export function recordKey(kind: RecordKind, id: string, ...part: unknown[]): QueryKey {
  return [kind, id, ...part];
}

/** The key of anything that a change to any record of this kind may alter: a list, a count. */
export function listKey(kind: RecordKind, ...which: unknown[]): QueryKey {
  return [kind, lists, ...which];
}

/** Refetches what is on screen, and marks the rest as stale. */
export async function refresh(filters: QueryFilters = {}): Promise<void> {
  // A first load that is under way is not restarted, and may have been answered before the change.
  const loading = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({
    predicate: (query) => loading.some((one) => one === query),
  });
}

export function refreshRecord({ kind, id }: RecordRef): void {
  void refresh({ queryKey: recordKey(kind, id) });
  void refresh({ queryKey: listKey(kind) });
}

/** Shows the record that a write answered with, and refreshes the lists that it may be in. */
export function showRecord(kind: RecordKind, record: { id: string }): void {
  queryClient.setQueryData(recordKey(kind, record.id), record);
  void refresh({ queryKey: listKey(kind) });
}
