import type { OfferParty, OfferStage } from '@marketplace/contract/offerFlow';
import { offerRoutes, type Offer, type OfferSummary } from '@marketplace/contract/offers';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listKey, recordKey, showRecord } from './cache';
import { call } from './client';
import { usePaged, useWrite, type Paged, type Write } from './hooks';

export function useOffer(id: string): UseQueryResult<Offer> {
  return useQuery({
    queryKey: recordKey('offer', id),
    queryFn: ({ signal }) => call(offerRoutes.readOffer, { params: { id }, signal }),
  });
}

export function useOffers(role: OfferParty, stage?: OfferStage): Paged<OfferSummary> {
  return usePaged(listKey('offer', role, stage ?? 'all'), (cursor, signal) =>
    call(offerRoutes.listOffers, { query: { role, stage, cursor }, signal }),
  );
}

export function useOfferCounts(role: OfferParty): Record<OfferStage, number> | undefined {
  return useQuery({
    queryKey: listKey('offer', role, 'counts'),
    queryFn: ({ signal }) => call(offerRoutes.countOffers, { query: { role }, signal }),
  }).data;
}

export function useSendOffer(): Write<typeof offerRoutes.sendOffer> {
  return useWrite(offerRoutes.sendOffer, { onSuccess: (offer) => showRecord('offer', offer) });
}
