import type { RepairParty } from '@marketplace/contract/repairFlow';
import { repairRoutes, type Repair, type RepairSummary } from '@marketplace/contract/repairs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listKey, recordKey, showRecord } from './cache';
import { call } from './client';
import { usePaged, useWrite, type Paged, type Write } from './hooks';

export function useRepair(id: string): UseQueryResult<Repair> {
  return useQuery({
    queryKey: recordKey('repair', id),
    queryFn: ({ signal }) => call(repairRoutes.readRepair, { params: { id }, signal }),
  });
}

export function useRepairs(role: RepairParty): Paged<RepairSummary> {
  return usePaged(listKey('repair', role), (cursor, signal) =>
    call(repairRoutes.listRepairs, { query: { role, cursor }, signal }),
  );
}

export function useRequestRepair(): Write<typeof repairRoutes.requestRepair> {
  return useWrite(repairRoutes.requestRepair, {
    onSuccess: (repair) => showRecord('repair', repair),
  });
}
