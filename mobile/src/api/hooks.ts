import type { Page } from '@marketplace/contract/fields';
import type { Route, RouteOutput } from '@marketplace/contract/route';
import {
  hashKey,
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import type { ApiError } from '../lib/apiError';
import { randomId } from '../lib/randomId';
import { call, type CallInput } from './client';

/** Its `data` is the items of every page so far. */
export type Paged<Item> = UseInfiniteQueryResult<Item[]>;

interface Identified {
  id: string;
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/**
 * Keeps each unchanged item the same object, so that its row is not rendered again. The library
 * compares by place, and a row that comes or goes moves all those after it.
 */
function keepUnchanged(before: unknown, after: unknown): unknown {
  // It is also asked about the pages, which no row sees.
  if (!Array.isArray(before) || !Array.isArray(after)) return replaceEqualDeep(before, after);
  const known = new Map(before.map((item: Identified) => [item.id, item]));
  const items = after.map((item: Identified) => replaceEqualDeep(known.get(item.id), item));
  const isSame = items.length === before.length && items.every((one, at) => one === before[at]);
  return isSame ? before : items;
}

export function usePaged<Item extends Identified>(
  queryKey: QueryKey,
  readPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
  /** `keepPrevious` shows the old rows while those of a new key load, as a search wants. */
  { enabled = true, keepPrevious = false }: { enabled?: boolean; keepPrevious?: boolean } = {},
): Paged<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => readPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems<Item>,
    structuralSharing: keepUnchanged,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export type Write<R extends Route, Context = unknown> = UseMutationResult<
  RouteOutput<R>,
  ApiError,
  CallInput<R>,
  Context
>;

/**
 * A mutation of one route. Until one succeeds, the same input goes with the same Idempotency-Key,
 * so a double tap or a retry after a lost answer does the thing once.
 */
export function useWrite<R extends Route, Context = unknown>(
  route: R,
  options: Omit<
    UseMutationOptions<RouteOutput<R>, ApiError, CallInput<R>, Context>,
    'mutationFn'
  > = {},
): Write<R, Context> {
  const unconfirmedKeys = useRef(new Map<string, string>());
  return useMutation({
    ...options,
    async mutationFn(input) {
      const attempt = hashKey([route.path, input]);
      const idempotencyKey = unconfirmedKeys.current.get(attempt) ?? randomId();
      unconfirmedKeys.current.set(attempt, idempotencyKey);
      const answer = await call(route, { idempotencyKey, ...input });
      // Earlier input that comes again after this is a new wish, which its old key would swallow.
      unconfirmedKeys.current.clear();
      return answer;
    },
  });
}
