import { addressRoutes, type Address } from '@marketplace/contract/addresses';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listKey, queryClient } from './cache';
import { call } from './client';
import { useWrite, type Write } from './hooks';

const addressesKey = listKey('account', 'addresses');

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: addressesKey,
    queryFn: async ({ signal }) => (await call(addressRoutes.listAddresses, { signal })).items,
  });
}

function changeAddresses(change: (saved: Address[]) => Address[]): void {
  queryClient.setQueryData<Address[]>(addressesKey, (saved = []) => change(saved));
  void queryClient.invalidateQueries({ queryKey: addressesKey });
}

const without = (saved: Address[], id: string): Address[] => saved.filter((one) => one.id !== id);

export function useAddAddress(): Write<typeof addressRoutes.addAddress> {
  return useWrite(addressRoutes.addAddress, {
    onSuccess: (added) => changeAddresses((saved) => [added, ...without(saved, added.id)]),
  });
}

export function useRemoveAddress(): Write<typeof addressRoutes.removeAddress> {
  return useWrite(addressRoutes.removeAddress, {
    onSuccess: (_, { params }) => changeAddresses((saved) => without(saved, params.id)),
  });
}
