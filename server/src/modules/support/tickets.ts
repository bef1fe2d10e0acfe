import type { Page } from '@marketplace/contract/fields';
import {
  maxTicketReplies,
  type Ticket,
  type TicketStatus,
  type TicketSummary,
  type TicketWriter,
} from '@marketplace/contract/support';
import { text } from '@marketplace/contract/texts';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { recordChanged } from '../../core/events';
import { notify } from '../../core/notify';
import { pagesByTime } from '../../core/paging';
import { conflict, found } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { ticketReplies, tickets } from '../../db/schema/support';
import { given, onlyRow } from '../../db/statements';

type TicketRow = typeof tickets.$inferSelect;

/** A person reaches their own tickets, and support reaches all. */
export type TicketReader = { userId: string } | 'support';

function selectTicket(id: string, reader: TicketReader): ReturnType<typeof and> {
  return and(
    eq(tickets.id, id),
    reader === 'support' ? undefined : eq(tickets.userId, reader.userId),
  );
}

export async function readTicket(
  { db }: Context,
  id: string,
  reader: TicketReader,
): Promise<Ticket & TicketRow> {
  const [ticket] = await db.select().from(tickets).where(selectTicket(id, reader));
  return {
    ...found(ticket),
    replies: await db
      .select()
      .from(ticketReplies)
      .where(eq(ticketReplies.ticketId, id))
      .orderBy(ticketReplies.sequence),
  };
}

const ticketPages = pagesByTime(tickets, ['updatedAt', 'id'], ({ db, after }) =>
  db
    .select()
    .from(tickets)
    .where(and(eq(tickets.userId, given('userId')), after)),
);

export function listTickets(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<TicketSummary>> {
  return ticketPages(db, cursor, { userId });
}

/** Returns the new ticket's id. */
export async function openTicket(
  tx: Transaction,
  details: Pick<TicketRow, 'userId' | 'subject' | 'body'>,
): Promise<string> {
  const { id } = await tx.db.insert(tickets).values(details).returning().then(onlyRow);
  tx.publish(recordChanged({ kind: 'ticket', id }, [details.userId]));
  return id;
}

/** Gives a ticket that is not closed its next status, and tells the person what support did. */
async function moveTicket(
  tx: Transaction,
  id: string,
  reader: TicketReader,
  status: TicketStatus,
): Promise<TicketRow> {
  const [row] = await tx.db.select().from(tickets).where(selectTicket(id, reader)).for('update');
  const ticket = found(row);
  if (ticket.status === 'closed') throw conflict(text('support.isClosed'));
  await tx.db
    .update(tickets)
    .set({ status, updatedAt: sql`clock_timestamp()` })
    .where(eq(tickets.id, id));

  const about = { kind: 'ticket', id } as const;
  tx.publish(recordChanged(about, [ticket.userId]));
  if (status !== 'open') {
    const notice = text(`support.notice.${status}`, { subject: ticket.subject });
    await notify(tx, ticket.userId, { type: 'message', about, text: notice });
  }
  return ticket;
}

export async function addReply(
  tx: Transaction,
  id: string,
  writer: TicketReader,
  body: string,
): Promise<TicketRow> {
  const by: TicketWriter = writer === 'support' ? 'support' : 'user';
  const ticket = await moveTicket(tx, id, writer, by === 'support' ? 'answered' : 'open');
  const replyCount = await tx.db.$count(ticketReplies, eq(ticketReplies.ticketId, id));
  if (by === 'user' && replyCount >= maxTicketReplies) throw conflict(text('support.isFull'));
  await tx.db.insert(ticketReplies).values({ ticketId: id, by, body });
  return ticket;
}

export function closeTicket(tx: Transaction, id: string): Promise<TicketRow> {
  return moveTicket(tx, id, 'support', 'closed');
}
