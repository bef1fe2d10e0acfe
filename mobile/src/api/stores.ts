import type { Country } from '@marketplace/contract/countries';
import { storeRoutes, type Store, type StoreService } from '@marketplace/contract/stores';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listKey } from './cache';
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
