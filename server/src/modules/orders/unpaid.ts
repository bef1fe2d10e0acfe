import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { system } from '../../core/flowEngine';
import { transact, type Transaction } from '../../core/transaction';
import { orderLines, orders } from '../../db/schema/orders';
import { stores } from '../../db/schema/stores';
import { lockProducts, type Units } from '../catalogue/stock';
import { holdBuyer, orderEngine, type OrderRow } from './engine';

export type Checkout = Pick<OrderRow, 'checkoutId' | 'buyerId'>;

export const isUnpaid = eq(orders.status, 'pending_payment');

export function unpaidOrders({ db }: Context, checkoutId: string): Promise<OrderRow[]> {
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.checkoutId, checkoutId), isUnpaid))
    .orderBy(orders.createdAt, orders.number);
}

/** Ends unpaid orders whose buyer is held. Returns the goods that went back on the shelf. */
export async function endUnpaidOrders(
  tx: Transaction,
  unpaid: { id: string }[],
  move: 'expire' | 'cancel',
): Promise<Units[]> {
  if (unpaid.length === 0) return [];
  const orderIds = unpaid.map(({ id }) => id);
  const lines = await tx.db.select().from(orderLines).where(inArray(orderLines.orderId, orderIds));
  // All at once, since locking order by order could cross another buyer's checkout.
  await lockProducts(
    tx,
    lines.map(({ productId }) => productId),
  );
  for (const id of orderIds) await orderEngine.move(tx, id, move, system, {});
  return lines;
}

/** Holds the buyer, and returns what they can still pay for. A suspended store's order is cancelled. */
export async function payableOrders(
  tx: Transaction,
  { checkoutId, buyerId }: Checkout,
): Promise<OrderRow[]> {
  await holdBuyer(tx, buyerId);
  const ofSuspendedStores = await tx.db
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(stores, eq(stores.id, orders.storeId))
    .where(and(eq(orders.checkoutId, checkoutId), isUnpaid, ne(stores.status, 'verified')));
  await endUnpaidOrders(tx, ofSuspendedStores, 'cancel');
  return unpaidOrders(tx, checkoutId);
}

/** Follows a suspension's commit, because a checkout locks its buyer before it locks the store. */
export async function cancelUnpaidOrdersAt(context: Context, storeId: string): Promise<void> {
  const checkouts = await context.db
    .select({ checkoutId: orders.checkoutId, buyerId: orders.buyerId })
    .from(orders)
    .where(and(eq(orders.storeId, storeId), isUnpaid));
  for (const checkout of checkouts) await transact(context, (tx) => payableOrders(tx, checkout));
}
