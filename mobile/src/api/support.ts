import { supportRoutes, type Ticket, type TicketSummary } from '@marketplace/contract/support';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listKey, recordKey, showRecord } from './cache';
import { call } from './client';
import { usePaged, useWrite, type Paged, type Write } from './hooks';

export function useTickets(): Paged<TicketSummary> {
  return usePaged(listKey('ticket'), (cursor, signal) =>
    call(supportRoutes.listTickets, { query: { cursor }, signal }),
  );
}

export function useTicket(id: string): UseQueryResult<Ticket> {
  return useQuery({
    queryKey: recordKey('ticket', id),
    queryFn: ({ signal }) => call(supportRoutes.readTicket, { params: { id }, signal }),
  });
}

const showsTicket = { onSuccess: (ticket: Ticket) => showRecord('ticket', ticket) };

export function useOpenTicket(): Write<typeof supportRoutes.openTicket> {
  return useWrite(supportRoutes.openTicket, showsTicket);
}

export function useReplyToTicket(): Write<typeof supportRoutes.replyToTicket> {
  return useWrite(supportRoutes.replyToTicket, showsTicket);
}
