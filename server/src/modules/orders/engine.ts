import {
  loyaltyPointsFor,
  orderFlow,
  type OrderMove,
  type OrderRole,
} from '@marketplace/contract/orderFlow';
import type { PaymentMethod } from '@marketplace/contract/orders';
import { text } from '@marketplace/contract/texts';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { accountChanged } from '../../core/events';
import { flowEngine, type MadeMove } from '../../core/flowEngine';
import type { Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { orderLines, orders } from '../../db/schema/orders';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';
import { returnStock } from '../catalogue/stock';

export type OrderRow = typeof orders.$inferSelect;
type LoadedOrder = OrderRow & { ownerId: string };

export interface OrderInput {
  note?: string;
  trackingNumber?: string;
  paidWith?: { paymentMethod: PaymentMethod; paymentRef: string | null };
}
type Made = MadeMove<OrderMove, OrderRole, OrderInput>;

/**
 * Whatever changes an order, a payment or a refund takes the buyer's row first, as checkout does.
 * One buyer's money thus moves one step at a time, and stock and wallet locks cannot cross.
 */
export async function holdBuyer({ db }: Transaction, buyerId: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, buyerId)).for('no key update');
}

const selectForMove = prepared((db) =>
  db
    .select({ ...getTableColumns(orders), ownerId: stores.ownerId })
    .from(orders)
    .innerJoin(stores, eq(stores.id, orders.storeId))
    .innerJoin(users, eq(users.id, orders.buyerId))
    .where(eq(orders.id, given('id')))
    .for('no key update', { of: users }),
);

function change(order: LoadedOrder, { move, input }: Made): Partial<LoadedOrder> {
  switch (move) {
    case 'pay':
      return { ...input.paidWith, paidAt: new Date().toISOString() };
    case 'ship':
      return { trackingNumber: input.trackingNumber };
    case 'deliver':
      return { pointsEarned: loyaltyPointsFor(order.totalCents) };
    case 'cancel':
    case 'refund':
      return { refundPending: order.paidAt !== null };
    case 'return_money':
      return { refundPending: false };
    default:
      return {};
  }
}

async function addPoints(tx: Transaction, userId: string, points: number): Promise<void> {
  if (points === 0) return;
  await tx.db
    .update(users)
    .set({ loyaltyPoints: sql`${users.loyaltyPoints} + ${points}` })
    .where(eq(users.id, userId));
  tx.publish(accountChanged(userId));
}

async function effects(tx: Transaction, order: LoadedOrder, { move }: Made): Promise<void> {
  if (move === 'deliver') await addPoints(tx, order.buyerId, order.pointsEarned);
  if (move === 'return_money' && order.pointsEarned > 0) {
    await addPoints(tx, order.buyerId, -order.pointsEarned);
    await tx.db.update(orders).set({ pointsEarned: 0 }).where(eq(orders.id, order.id));
  }
  if (move === 'cancel' || move === 'expire') {
    const lines = await tx.db.select().from(orderLines).where(eq(orderLines.orderId, order.id));
    await returnStock(tx, lines);
  }
}

/** A person's move goes through `moveOrder`, which also sends back the money that it frees. */
export const orderEngine = flowEngine<LoadedOrder, OrderMove, OrderRole, OrderInput>({
  kind: 'order',
  flow: orderFlow,
  table: orders,
  changing: [
    'refundPending',
    'paymentMethod',
    'paymentRef',
    'paidAt',
    'trackingNumber',
    'pointsEarned',
  ],
  load: async ({ db }, id) => (await selectForMove(db).execute({ id }))[0],
  parties: (order) => ({ buyer: order.buyerId, store: order.ownerId }),
  change,
  effects,
  describe: ({ number, totalCents: total }, { move }) => ({
    priceCents: move === 'pay' || move === 'return_money' ? total : null,
    // A store has nothing to do until the order is paid.
    notice: move === 'place' ? undefined : text(`orders.notice.${move}`, { number, total }),
  }),
});
