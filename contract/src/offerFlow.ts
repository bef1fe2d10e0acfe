import type { Flow } from './flow';
import type { StoreStatus } from './stores';
import { text } from './texts';

export const offerStatuses = [
  'submitted',
  'countered',
  'accepted',
  'declined',
  'withdrawn',
] as const;
export type OfferStatus = (typeof offerStatuses)[number];

/** One side still has to answer the other. */
export const openOfferStatuses: readonly OfferStatus[] = ['submitted', 'countered'];

export const offerParties = ['sender', 'store'] as const;
export type OfferParty = (typeof offerParties)[number];
export const offerRoles = [...offerParties, 'system'] as const;
export type OfferRole = (typeof offerRoles)[number];

export const settlementMethods = ['wallet', 'in_person', 'called_off'] as const;
export type SettlementMethod = (typeof settlementMethods)[number];

export const offerMoves = [
  'submit',
  'accept',
  'decline',
  'counter',
  'withdraw',
  'allow_wallet',
  'forbid_wallet',
  'settle_wallet',
  'settle_in_person',
  'settle_called_off',
] as const;
export type OfferMove = (typeof offerMoves)[number];

/** What the rules need to know of an offer. */
export interface OfferFacts {
  status: OfferStatus;
  store: { status: StoreStatus };
  walletAllowed: boolean;
  settlement: { method: SettlementMethod } | null;
}

export const offerFlow: Flow<OfferStatus, OfferMove, OfferRole, OfferFacts> = {
  // prettier-ignore
  steps: [
    { from: 'submitted', move: 'accept',            by: ['store'],            to: 'accepted' },
    { from: 'submitted', move: 'decline',           by: ['store', 'system'],  to: 'declined' },
    { from: 'submitted', move: 'counter',           by: ['store'],            to: 'countered' },
    { from: 'submitted', move: 'withdraw',          by: ['sender', 'system'], to: 'withdrawn' },
    { from: 'countered', move: 'accept',            by: ['sender'],           to: 'accepted' },
    { from: 'countered', move: 'decline',           by: ['sender', 'system'], to: 'declined' },
    // Acceptance moves no money. One settlement follows, and the status stays.
    { from: 'accepted',  move: 'allow_wallet',      by: ['sender'],           to: 'accepted' },
    { from: 'accepted',  move: 'forbid_wallet',     by: ['sender'],           to: 'accepted' },
    { from: 'accepted',  move: 'settle_wallet',     by: ['store'],            to: 'accepted' },
    { from: 'accepted',  move: 'settle_in_person',  by: ['store'],            to: 'accepted' },
    { from: 'accepted',  move: 'settle_called_off', by: ['sender', 'store'],  to: 'accepted' },
  ],

  obstacle(offer, move) {
    if (offer.settlement) return text('offers.alreadySettled');
    if ((move === 'accept' || move === 'counter') && offer.store.status !== 'verified') {
      return text('offers.storeSuspended');
    }
    if (move === 'settle_wallet' && !offer.walletAllowed) return text('offers.walletNotAllowed');
    return undefined;
  },
};

/** The filters of the store's inbox. */
export const offerStages = ['needs_reply', 'waiting', 'to_settle', 'done'] as const;
export type OfferStage = (typeof offerStages)[number];

export function offerStage(status: OfferStatus, settled: boolean): OfferStage {
  if (status === 'submitted') return 'needs_reply';
  if (status === 'countered') return 'waiting';
  return status === 'accepted' && !settled ? 'to_settle' : 'done';
}

/** The price on the table, which acceptance makes the agreed price. */
export function standingPriceCents(offer: {
  askingPriceCents: number;
  counterPriceCents: number | null;
}): number {
  return offer.counterPriceCents ?? offer.askingPriceCents;
}

/** True once the offer has ended with the item still the sender's. */
export function canSendAgain({
  status,
  settlement,
}: Pick<OfferFacts, 'status' | 'settlement'>): boolean {
  return status === 'declined' || status === 'withdrawn' || settlement?.method === 'called_off';
}
