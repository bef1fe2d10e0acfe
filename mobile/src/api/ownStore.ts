import { ownStoreRoutes, type OwnStore } from '@marketplace/contract/ownStore';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from './account';
import { recordKey, refresh, showRecord } from './cache';
import { call } from './client';
import { useWrite, type Write } from './hooks';

/** The signed-in person's store. It stays without data while they have none. */
export function useOwnStore(): UseQueryResult<OwnStore> {
  const { storeId } = useAccount();
  return useQuery({
    queryKey: recordKey('store', storeId ?? ''),
    queryFn: ({ signal }) => call(ownStoreRoutes.readOwnStore, { signal }),
    enabled: storeId !== null,
  });
}

export function useCreateStore(): Write<typeof ownStoreRoutes.createStore> {
  const { id } = useAccount();
  return useWrite(ownStoreRoutes.createStore, {
    async onSuccess(store) {
      showRecord('store', store);
      await refresh({ queryKey: recordKey('account', id) });
    },
  });
}

export function useEditStore(): Write<typeof ownStoreRoutes.editStore> {
  return useWrite(ownStoreRoutes.editStore, { onSuccess: (store) => showRecord('store', store) });
}
