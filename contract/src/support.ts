import { z } from 'zod';
import { id, idParams, page, pageQuery, timestamp, typedText } from './fields';
import type { Range } from './limits';
import { defineRoutes } from './route';

export const ticketStatuses = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

export const ticketWriters = ['user', 'support'] as const;
export type TicketWriter = (typeof ticketWriters)[number];

export const ticketSubjectLength: Range = { min: 3, max: 200 };
export const ticketBodyLength: Range = { min: 1, max: 4000 };
/** A ticket is read with all its replies, so the person's own stop here. */
export const maxTicketReplies = 100;

export const ticketSummary = z
  .object({
    id,
    userId: id,
    subject: z.string(),
    body: z.string(),
    status: z.enum(ticketStatuses),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .meta({ id: 'TicketSummary' });
export type TicketSummary = z.infer<typeof ticketSummary>;

const ticketReply = z.object({
  id,
  by: z.enum(ticketWriters),
  body: z.string(),
  createdAt: timestamp,
});
export type TicketReply = z.infer<typeof ticketReply>;

export const ticket = z
  .object({ ...ticketSummary.shape, replies: z.array(ticketReply).describe('Oldest first') })
  .meta({ id: 'Ticket' });
export type Ticket = z.infer<typeof ticket>;

export const replyForm = z.object({ body: typedText(ticketBodyLength) });
export const ticketForm = z.object({ subject: typedText(ticketSubjectLength), ...replyForm.shape });

export const supportRoutes = defineRoutes({
  openTicket: {
    method: 'POST',
    path: '/tickets',
    summary: 'Write to support',
    access: 'user',
    body: ticketForm,
    response: ticket,
    creates: true,
    idempotent: true,
  },
  listTickets: {
    method: 'GET',
    path: '/tickets',
    summary: "The caller's tickets, last changed first",
    access: 'user',
    query: pageQuery,
    response: page(ticketSummary),
  },
  readTicket: {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'A ticket with its replies',
    access: 'user',
    params: idParams,
    response: ticket,
  },
  replyToTicket: {
    method: 'POST',
    path: '/tickets/:id/replies',
    summary: 'Add to a ticket that is not closed. It is open again',
    access: 'user',
    params: idParams,
    body: replyForm,
    response: ticket,
    creates: true,
    idempotent: true,
  },
});
