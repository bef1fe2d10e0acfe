import type { Flow } from './flow';
import { text } from './texts';

export const orderStatuses = [
  'pending_payment',
  'paid',
  'shipped',
  'delivered',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** Somebody still owes the other side money or goods. */
export const openOrderStatuses: OrderStatus[] = ['pending_payment', 'paid', 'shipped'];

export const orderParties = ['buyer', 'store'] as const;
export type OrderParty = (typeof orderParties)[number];
export const orderRoles = [...orderParties, 'system', 'admin'] as const;
export type OrderRole = (typeof orderRoles)[number];

export const orderMoves = [
  'place',
  'pay',
  'expire',
  'ship',
  'deliver',
  'cancel',
  'refund',
  'return_money',
] as const;
export type OrderMove = (typeof orderMoves)[number];

/** What the rules need to know of an order. */
export interface OrderFacts {
  status: OrderStatus;
  /** The buyer is owed the total, and it has not reached them yet. */
  refundPending: boolean;
}

export const orderFlow: Flow<OrderStatus, OrderMove, OrderRole, OrderFacts> = {
  // prettier-ignore
  steps: [
    { from: 'pending_payment', move: 'pay',          by: ['system'],                   to: 'paid' },
    { from: 'pending_payment', move: 'expire',       by: ['system'],                   to: 'cancelled' },
    { from: 'pending_payment', move: 'cancel',       by: ['store', 'system', 'admin'], to: 'cancelled' },
    { from: 'paid',            move: 'ship',         by: ['store'],                    to: 'shipped' },
    { from: 'paid',            move: 'cancel',       by: ['buyer', 'store', 'admin'],  to: 'cancelled' },
    { from: 'shipped',         move: 'deliver',      by: ['store', 'admin'],           to: 'delivered' },
    // An order is `refunded` only once the money is back.
    { from: 'shipped',         move: 'refund',       by: ['admin'],                    to: 'shipped' },
    { from: 'delivered',       move: 'refund',       by: ['admin'],                    to: 'delivered' },
    { from: 'shipped',         move: 'return_money', by: ['system'],                   to: 'refunded' },
    { from: 'delivered',       move: 'return_money', by: ['system'],                   to: 'refunded' },
    { from: 'cancelled',       move: 'return_money', by: ['system'],                   to: 'refunded' },
  ],

  obstacle({ refundPending }, move) {
    if (move === 'return_money') return refundPending ? undefined : text('errors.statusChanged');
    return refundPending ? text('orders.refundPending') : undefined;
  },
};

/** How long unpaid orders hold their stock. */
export const paymentMinutes = 30;

export function loyaltyPointsFor(totalCents: number): number {
  return Math.floor(totalCents / 100);
}
