import type { Page } from '@marketplace/contract/fields';
import type { Route, RouteInput, RouteOutput } from '@marketplace/contract/route';
import {
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { call } from './client';
import { onSessionChange } from './session';

// Without a connection a call fails and says so. It must not wait, and then move money later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
onSessionChange(() => queryClient.removeQueries());

export function useRecord<R extends Route>(
  route: R,
  input: RouteInput<R>,
): UseQueryResult<RouteOutput<R>> {
  return useQuery({ queryKey: [route.path, input], queryFn: () => call(route, input) });
}

type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

/** Its `data` is the items of every page so far. */
export function useList<R extends Route>(
  route: R,
  input: RouteInput<R> & { query: object },
  options: { refetchInterval?: number } = {},
): UseInfiniteQueryResult<ItemOf<R>[]> {
  return useInfiniteQuery({
    ...options,
    queryKey: [route.path, input],
    queryFn: ({ pageParam: cursor }) =>
      call(route, { ...input, query: { ...input.query, cursor } }) as Promise<Page<ItemOf<R>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
