import type { Country } from '@marketplace/contract/countries';
import { storeRoutes, type Store, type StoreService } from '@marketplace/contract/stores';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listKey, queryClient, recordKey } from './cache';
import { call } from './client';
import { usePaged, type Paged } from './hooks';

export interface StoreSearch {
  accepts: StoreService;
  q: string;
  country?: Country;
  near?: Country;
}

export function useStores(search: StoreSearch): Paged<Store> {
  return usePaged(
    listKey('store', search),
    (cursor, signal) => call(storeRoutes.listStores, { query: { ...search, cursor }, signal }),
    { keepPrevious: true },
  );
}

export function useRecentStores(accepts: StoreService): UseQueryResult<Store[]> {
  return useQuery({
    // It changes with the person's offers or repairs, so it is refreshed along with those.
    queryKey: listKey(accepts === 'offers' ? 'offer' : 'repair', 'recentStores'),
    queryFn: async ({ signal }) =>
      (await call(storeRoutes.listRecentStores, { query: { accepts }, signal })).items,
  });
}

/** A verified store. A suspended one is not found. */
export function useStore(id: string): UseQueryResult<Store> {
  return useQuery({
    queryKey: recordKey('store', id, 'public'),
    queryFn: ({ signal }) => call(storeRoutes.readStore, { params: { id }, signal }),
    enabled: id !== '',
  });
}

/** Lets `useStore` show a store from a list without asking again. */
export function rememberStore(store: Store): void {
  queryClient.setQueryData(recordKey('store', store.id, 'public'), store);
}
