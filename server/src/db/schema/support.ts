import { ticketStatuses, ticketWriters } from '@marketplace/contract/support';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { foreignId, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';

export const tickets = pgTable(
  'tickets',
  {
    id: primaryId(),
    userId: foreignId(users.id),
    subject: text().notNull(),
    body: text().notNull(),
    status: text({ enum: ticketStatuses }).notNull().default('open'),
    createdAt: momentOfInsert(),
    updatedAt: momentOfInsert(),
  },
  (ticket) => [
    index().on(ticket.userId, ticket.updatedAt, ticket.id),
    index().on(ticket.status, ticket.updatedAt, ticket.id),
  ],
);

export const ticketReplies = pgTable(
  'ticket_replies',
  {
    id: primaryId(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    by: text({ enum: ticketWriters }).notNull(),
    body: text().notNull(),
    createdAt: momentOfInsert(),
  },
  (reply) => [index().on(reply.ticketId, reply.sequence)],
);
