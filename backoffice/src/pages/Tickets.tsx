import { adminRoutes } from '@marketplace/contract/admin';
import { ticketStatuses } from '@marketplace/contract/support';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { useList } from '../api/queries';
import { useStatusChips } from '../ui/filters';
import { Page } from '../ui/Page';
import { PagedTable } from '../ui/PagedTable';
import { Moment, PersonLink } from '../ui/Values';

export function Tickets(): ReactNode {
  const [status, statusChips] = useStatusChips(ticketStatuses);
  const tickets = useList(adminRoutes.listTicketQueue, { query: { status } });
  return (
    <Page title="Tickets" lead="Open tickets wait for an answer, the longest wait first.">
      {statusChips}
      <PagedTable
        list={tickets}
        empty={`No ticket is ${status}.`}
        columns={{
          Subject: ({ id, subject, body }) => (
            <>
              <Link href={`/tickets/${id}`}>{subject}</Link>
              <small className="excerpt">{body}</small>
            </>
          ),
          From: ({ user }) => <PersonLink person={user} />,
          'Last change': ({ updatedAt }) => <Moment at={updatedAt} />,
        }}
      />
    </Page>
  );
}
