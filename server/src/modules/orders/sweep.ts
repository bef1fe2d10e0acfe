import { maxCartLines } from '@marketplace/contract/cart';
import { and, eq, lte, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { ScheduledJob } from '../../core/jobs';
import { transact, type Transaction } from '../../core/transaction';
import { cartLines } from '../../db/schema/catalogue';
import { isLive, orders, payments } from '../../db/schema/orders';
import { holdBuyer } from './engine';
import { livePayment, stopPayment } from './payments';
import { workThrough } from './provider';
import { endUnpaidOrders, isUnpaid, unpaidOrders, type Checkout } from './unpaid';

/** The goods go back on the shelf, and back into the cart as far as it has room. */
async function expireOrders(tx: Transaction, { checkoutId, buyerId }: Checkout): Promise<void> {
  await holdBuyer(tx, buyerId);
  const lines = await endUnpaidOrders(tx, await unpaidOrders(tx, checkoutId), 'expire');
  if (lines.length === 0) return;

  const room = maxCartLines - (await tx.db.$count(cartLines, eq(cartLines.userId, buyerId)));
  if (room <= 0) return;
  await tx.db
    .insert(cartLines)
    .values(
      lines
        .slice(0, room)
        .map(({ productId, quantity }) => ({ userId: buyerId, productId, quantity })),
    )
    .onConflictDoNothing();
}

async function closeCheckout(context: Context, checkout: Checkout): Promise<void> {
  const payment = await livePayment(context, checkout.checkoutId);
  // A payment that cannot be stopped stays live, so later sweeps refund whatever it brings.
  if (payment) {
    await stopPayment(context, payment).catch((error: unknown) =>
      context.log.warn({ err: error }, 'payment could not be stopped'),
    );
  }
  await transact(context, (tx) => expireOrders(tx, checkout));
}

/** Cancels the orders whose time to pay is up, and stops the payments that no order waits for. */
export const sweepUnpaidOrders: ScheduledJob = {
  name: 'sweep-unpaid-orders',
  cron: '* * * * *',
  async run(context) {
    const { db } = context;
    const waitingOrders = db
      .select({ id: orders.id })
      .from(orders)
      .where(and(eq(orders.checkoutId, payments.checkoutId), isUnpaid));
    const checkouts = await db
      .select({ checkoutId: orders.checkoutId, buyerId: orders.buyerId })
      .from(orders)
      .where(and(isUnpaid, lte(orders.payBy, sql`now()`)))
      .union(
        db
          .select({ checkoutId: payments.checkoutId, buyerId: payments.buyerId })
          .from(payments)
          .where(and(isLive, notExists(waitingOrders))),
      );
    await workThrough(context, checkouts, (checkout) => closeCheckout(context, checkout));
  },
};
