import { z } from 'zod';
import { cents, chosenId, cursor, id, idParams, note, page, timestamp, typedText } from './fields';
import { moveRoute, timeline } from './flow';
import { descriptionLength, priceCentsRange, titleLength } from './limits';
import { imageKeys, photo } from './media';
import {
  offerMoves,
  offerParties,
  offerRoles,
  offerStages,
  offerStatuses,
  settlementMethods,
} from './offerFlow';
import { problem } from './problems';
import { defineRoutes } from './route';
import { storeSummary } from './stores';
import { text, type Text } from './texts';

export const conditions = ['new', 'like_new', 'used', 'for_parts'] as const;
export type Condition = (typeof conditions)[number];

export const newOffer = z.object({
  imageKeys,
  categoryId: chosenId('fields.category'),
  title: typedText(titleLength),
  condition: z.enum(conditions, problem('offers.chooseCondition')),
  description: typedText(descriptionLength).default(''),
  askingPriceCents: cents(),
  storeId: chosenId('stores.choose'),
});
export type NewOffer = z.infer<typeof newOffer>;

export const counterOffer = z.object({ priceCents: cents(), note });

export function counterProblem(priceCents: number, askingPriceCents: number): Text | undefined {
  return priceCents === askingPriceCents ? text('offers.counterEqualsAsking') : undefined;
}

/** The counters that a store can pick with one tap, as far as the price limits allow them. */
export function quickCounters(askingPriceCents: number): { percent: number; priceCents: number }[] {
  return [10, 20, 30]
    .map((percent) => ({
      percent,
      priceCents: Math.round((askingPriceCents * (100 - percent)) / 100),
    }))
    .filter(({ priceCents }) => priceCents >= priceCentsRange.min);
}

export const settlementForm = z
  .object({ method: z.enum(settlementMethods), note })
  .refine((form) => form.method !== 'called_off' || Boolean(form.note), {
    path: ['note'],
    error: problem('offers.calledOffNeedsNote'),
  });

/** An offer as lists show it. */
export const offerSummary = z
  .object({
    id,
    role: z.enum(offerParties).describe("The caller's side"),
    senderId: id,
    senderName: z.string(),
    storeId: id,
    store: storeSummary,
    categoryId: id,
    title: z.string(),
    description: z.string(),
    condition: z.enum(conditions),
    askingPriceCents: z.number(),
    counterPriceCents: z.number().nullable(),
    agreedPriceCents: z.number().nullable(),
    imageKeys: z.array(id),
    cover: photo.nullable(),
    status: z.enum(offerStatuses),
    stage: z.enum(offerStages),
    storeNote: z.string().nullable(),
    walletAllowed: z.boolean(),
    settlement: z
      .object({
        method: z.enum(settlementMethods),
        by: z.enum(offerRoles),
        note: z.string().nullable(),
        createdAt: timestamp,
      })
      .nullable(),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .meta({ id: 'OfferSummary' });
export type OfferSummary = z.infer<typeof offerSummary>;

export const offer = z
  .object({
    ...offerSummary.shape,
    photos: z.array(photo),
    storeStreetAddress: z.string().nullable().describe('Given once the offer is accepted'),
    timeline: timeline(offerMoves, offerRoles),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offer>;

const move = { ...moveRoute, response: offer };

export const offerRoutes = defineRoutes({
  sendOffer: {
    method: 'POST',
    path: '/offers',
    summary: 'Send a private offer to one store',
    access: 'user',
    body: newOffer,
    response: offer,
    creates: true,
    idempotent: true,
  },
  listOffers: {
    method: 'GET',
    path: '/offers',
    summary: 'Offers sent or received, last changed first; `needs_reply` has the oldest first',
    access: 'user',
    query: z.object({
      role: z.enum(offerParties).default('sender'),
      status: z.enum(offerStatuses).optional(),
      stage: z.enum(offerStages).optional(),
      cursor,
    }),
    response: page(offerSummary),
  },
  countOffers: {
    method: 'GET',
    path: '/offers/counts',
    summary: 'How many offers are at each stage, counted up to 1,000',
    access: 'user',
    query: z.object({ role: z.enum(offerParties).default('sender') }),
    response: z.record(z.enum(offerStages), z.number()),
  },
  readOffer: {
    method: 'GET',
    path: '/offers/:id',
    summary: "An offer, for its sender and its store's owner",
    access: 'user',
    params: idParams,
    response: offer,
  },
  acceptOffer: { ...move, path: '/offers/:id/accept', summary: 'Accept the price on the table' },
  declineOffer: { ...move, path: '/offers/:id/decline', summary: 'Decline the price on the table' },
  withdrawOffer: {
    ...move,
    path: '/offers/:id/withdraw',
    summary: 'Take back an unanswered offer',
  },
  counterOffer: {
    ...move,
    path: '/offers/:id/counter',
    summary: 'Propose another price, once',
    body: counterOffer,
  },
  allowWallet: {
    ...move,
    path: '/offers/:id/allow-wallet',
    summary: 'Allow, or stop allowing, payment into the wallet',
    body: z.object({ allowed: z.boolean() }),
  },
  settleOffer: {
    ...move,
    path: '/offers/:id/settle',
    summary: 'Record how an accepted offer ended, once',
    body: settlementForm,
  },
});
