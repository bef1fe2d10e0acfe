import type { HandledTicket, QueuedTicket } from '@marketplace/contract/admin';
import type { Page } from '@marketplace/contract/fields';
import type { TicketStatus } from '@marketplace/contract/support';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { byTime, pageOf, rowsPerRead } from '../../core/paging';
import { users } from '../../db/schema/accounts';
import { tickets } from '../../db/schema/support';
import { readTicket } from '../support/tickets';
import { contactColumns } from './actions';
import { readPerson } from './people';

export async function listTicketQueue(
  { db }: Context,
  { status, cursor }: { status: TicketStatus; cursor?: string },
): Promise<Page<QueuedTicket>> {
  const first = status === 'open' ? 'oldest' : 'newest';
  const { after, order } = byTime(tickets.updatedAt, tickets.id, cursor, first);
  const rows = await db
    .select({ ...getTableColumns(tickets), user: contactColumns })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .where(and(eq(tickets.status, status), after))
    .orderBy(...order)
    .limit(rowsPerRead);
  return pageOf(rows, (row) => [row.updatedAt, row.id]);
}

export async function readHandledTicket(context: Context, id: string): Promise<HandledTicket> {
  const ticket = await readTicket(context, id, 'support');
  return { ...ticket, user: await readPerson(context, ticket.userId) };
}
