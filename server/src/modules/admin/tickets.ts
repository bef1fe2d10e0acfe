import type { HandledTicket, QueuedTicket } from '@marketplace/contract/admin';
import type { Page } from '@marketplace/contract/fields';
import type { TicketStatus } from '@marketplace/contract/support';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pagesByTime, type Reading } from '../../core/paging';
import { users } from '../../db/schema/accounts';
import { tickets } from '../../db/schema/support';
import { readTicket } from '../support/tickets';
import { contactColumns } from './actions';
import { readPerson } from './people';

const queuePages = pagesByTime(
  tickets,
  ['updatedAt', 'id'],
  ({ db, after, filter: status }: Reading<TicketStatus>) =>
    db
      .select({ ...getTableColumns(tickets), user: contactColumns })
      .from(tickets)
      .innerJoin(users, eq(users.id, tickets.userId))
      .where(and(eq(tickets.status, status), after)),
  (status) => status === 'open',
);

export function listTicketQueue(
  { db }: Context,
  { status, cursor }: { status: TicketStatus; cursor?: string },
): Promise<Page<QueuedTicket>> {
  return queuePages(db, cursor, {}, status);
}

export async function readHandledTicket(context: Context, id: string): Promise<HandledTicket> {
  const ticket = await readTicket(context, id, 'support');
  return { ...ticket, user: await readPerson(context, ticket.userId) };
}
