import { z } from 'zod';
import {
  cents,
  cursor,
  id,
  idParams,
  language,
  note,
  page,
  pageQuery,
  searchQuery,
  timestamp,
  typedText,
} from './fields';
import { noteLength, priceCentsRange, type Range } from './limits';
import { ownStore, storeName } from './ownStore';
import { problem } from './problems';
import { defineRoutes } from './route';
import { storeStatuses } from './stores';
import { replyForm, ticket, ticketStatuses, ticketSummary } from './support';
import { walletTransaction } from './wallet';

export const adminActionKinds = [
  'verify_store',
  'suspend_store',
  'rename_store',
  'adjust_wallet',
  'answer_ticket',
  'close_ticket',
  'send_update',
  'refund_order',
  'retry_refund',
  'close_order',
  'close_repair',
] as const;
export type AdminActionKind = (typeof adminActionKinds)[number];

/** One adjustment can fund the dearest offer, and no more. */
export const adjustmentCentsRange: Range = { min: -priceCentsRange.max, max: priceCentsRange.max };
export const updateLength: Range = { min: 3, max: 300 };

/** Why an admin does something that moves money or ends a deal. */
export const reason = typedText({ min: 1, max: noteLength.max });

export const contact = z
  .object({ id, email: z.string(), displayName: z.string(), language })
  .meta({ id: 'Contact' });
export type Contact = z.infer<typeof contact>;

const person = z
  .object({
    ...contact.shape,
    walletBalanceCents: z.number(),
    loyaltyPoints: z.number(),
    storeName: z.string().nullable(),
    createdAt: timestamp,
    deletionRequestedAt: timestamp.nullable(),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof person>;

const reviewedStore = z.object({ ...ownStore.shape, owner: contact }).meta({ id: 'ReviewedStore' });
export type ReviewedStore = z.infer<typeof reviewedStore>;

const queuedTicket = z.object({ ...ticketSummary.shape, user: contact });
export type QueuedTicket = z.infer<typeof queuedTicket>;

const handledTicket = z.object({ ...ticket.shape, user: contact });
export type HandledTicket = z.infer<typeof handledTicket>;

export const adminAction = z
  .object({
    id,
    kind: z.enum(adminActionKinds),
    admin: contact,
    user: contact.nullable().describe('The person concerned'),
    recordId: id.nullable().describe('The store, ticket, order or repair'),
    amountCents: z.number().nullable(),
    note: z.string().nullable(),
    createdAt: timestamp,
  })
  .meta({ id: 'AdminAction' });
export type AdminAction = z.infer<typeof adminAction>;

export const adjustmentForm = z.object({
  amountCents: cents(adjustmentCentsRange).refine(Boolean, problem('admin.zeroAdjustment')),
  note: reason,
});

const translation = typedText({ min: 0, max: updateLength.max }).optional();
export const updateForm = z
  .object({ en: typedText(updateLength), fr: translation, de: translation, nl: translation })
  .describe('Readers of a language that is left out get the English');
export type Update = z.infer<typeof updateForm>;

export const adminRead = { method: 'GET', access: 'admin' } as const;
export const adminWrite = { method: 'POST', access: 'admin', params: idParams } as const;

export const adminRoutes = defineRoutes({
  listStoresForReview: {
    ...adminRead,
    path: '/admin/stores',
    summary: 'The stores of one status, by name',
    query: z.object({ status: z.enum(storeStatuses).default('pending'), q: searchQuery, cursor }),
    response: page(reviewedStore),
  },
  verifyStore: {
    ...adminWrite,
    path: '/admin/stores/:id/verify',
    summary: 'Let a pending or suspended store trade',
    body: z.object({
      name: z.string().optional().describe('The name that was checked; refused if it has changed'),
    }),
    response: reviewedStore,
  },
  suspendStore: {
    ...adminWrite,
    path: '/admin/stores/:id/suspend',
    summary: 'Hide a store and stop its new deals. Its owner reads the note',
    body: z.object({ note }),
    response: reviewedStore,
  },
  renameStore: {
    ...adminWrite,
    path: '/admin/stores/:id/rename',
    summary: 'Give a store another name, keeping its status',
    body: z.object({ name: storeName }),
    response: reviewedStore,
  },

  listPeople: {
    ...adminRead,
    path: '/admin/users',
    summary: 'People by email address',
    query: z.object({ q: searchQuery.describe('Part of an email address or a name'), cursor }),
    response: page(person),
  },
  readPerson: {
    ...adminRead,
    path: '/admin/users/:id',
    summary: 'A person, with their balance',
    params: idParams,
    response: person,
  },
  listPersonsTransactions: {
    ...adminRead,
    path: '/admin/users/:id/transactions',
    summary: "A person's wallet history, newest first",
    params: idParams,
    query: pageQuery,
    response: page(walletTransaction),
  },
  adjustWallet: {
    ...adminWrite,
    path: '/admin/users/:id/adjustments',
    summary: 'Add to a wallet, or take from it with a negative amount. Its owner reads the note',
    body: adjustmentForm,
    response: adminAction,
    creates: true,
    idempotent: true,
  },

  listTicketQueue: {
    ...adminRead,
    path: '/admin/tickets',
    summary: 'The tickets of one status. Open ones have the longest wait first',
    query: z.object({ status: z.enum(ticketStatuses).default('open'), cursor }),
    response: page(queuedTicket),
  },
  readQueuedTicket: {
    ...adminRead,
    path: '/admin/tickets/:id',
    summary: "Anyone's ticket",
    params: idParams,
    response: handledTicket,
  },
  answerTicket: {
    ...adminWrite,
    path: '/admin/tickets/:id/replies',
    summary: 'Answer a ticket',
    body: replyForm,
    response: handledTicket,
    creates: true,
    idempotent: true,
  },
  closeTicket: {
    ...adminWrite,
    path: '/admin/tickets/:id/close',
    summary: 'Close a ticket for good',
    response: handledTicket,
  },

  sendUpdate: {
    method: 'POST',
    access: 'admin',
    path: '/admin/updates',
    summary: 'Send everybody an `update` notification',
    body: updateForm,
    response: adminAction,
    creates: true,
    idempotent: true,
  },
  listAdminActions: {
    ...adminRead,
    path: '/admin/actions',
    summary: 'What admins have done, newest first',
    query: pageQuery,
    response: page(adminAction),
  },
});
