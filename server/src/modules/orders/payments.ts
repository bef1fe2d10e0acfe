import { paymentMethods, type PaymentMethod } from '@marketplace/contract/orders';
import { text } from '@marketplace/contract/texts';
import { and, eq, isNotNull, lt, ne, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { recordChanged } from '../../core/events';
import { system } from '../../core/flowEngine';
import { invalid } from '../../core/refusal';
import { transact, type Transaction } from '../../core/transaction';
import { isLive, orders, payments } from '../../db/schema/orders';
import { secondsFromNow } from '../../db/statements';
import { newProviderRef, type PaymentState } from '../../services/payments/paymentProvider';
import { postToWallets } from '../wallet/ledger';
import { holdBuyer, orderEngine, type OrderInput, type OrderRow } from './engine';
import { providerOf } from './provider';
import { oweRefund } from './refunds';
import { payableOrders, type Checkout } from './unpaid';

export type Payment = typeof payments.$inferSelect;

/** While a buyer watches an unpaid order, the provider is asked at most this often. */
const recheckSeconds = 5;

export function offeredMethods(context: Context): PaymentMethod[] {
  return paymentMethods.filter(
    (method) => method === 'app_wallet' || context.payments?.methods.includes(method),
  );
}

export function requireOffered(context: Context, method: PaymentMethod): void {
  if (!offeredMethods(context).includes(method)) {
    throw invalid('paymentMethod', text('checkout.chooseMethod'));
  }
}

export function totalOf(some: { totalCents: number }[]): number {
  return some.reduce((sum, { totalCents }) => sum + totalCents, 0);
}

export async function livePayment(
  { db }: Context,
  checkoutId: string,
): Promise<Payment | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.checkoutId, checkoutId), isLive));
  return payment;
}

async function markPaid(
  tx: Transaction,
  unpaid: OrderRow[],
  paidWith: OrderInput['paidWith'],
): Promise<void> {
  for (const { id } of unpaid) await orderEngine.move(tx, id, 'pay', system, { paidWith });
}

/** Pays for a checkout's unpaid orders from the wallet, or notes the payment that the provider will take. */
export async function charge(
  tx: Transaction,
  { checkoutId, buyerId }: Checkout,
  unpaid: OrderRow[],
  method: PaymentMethod,
): Promise<void> {
  if (method !== 'app_wallet') {
    const ref = newProviderRef('pay');
    await tx.db
      .insert(payments)
      .values({ ref, checkoutId, buyerId, method, amountCents: totalOf(unpaid) });
    return;
  }
  await postToWallets(
    tx,
    unpaid.map(({ id, totalCents }) => ({
      userId: buyerId,
      amountCents: -totalCents,
      reason: 'order_payment',
      refId: id,
    })),
  );
  await markPaid(tx, unpaid, { paymentMethod: method, paymentRef: null });
}

/** Brings the orders in line with the provider's word. Only success is final: a failure can be reversed. */
export function recordPaymentState(
  context: Context,
  payment: Payment,
  state: PaymentState,
): Promise<void> {
  const { ref, buyerId } = payment;
  return transact(context, async (tx) => {
    await holdBuyer(tx, buyerId);
    const changed = await tx.db
      .update(payments)
      .set({ status: state.status })
      .where(
        and(
          eq(payments.ref, ref),
          ne(payments.status, state.status),
          state.status === 'succeeded' ? undefined : isLive,
        ),
      )
      .returning({ ref: payments.ref });
    if (changed.length === 0) return;

    const unpaid = await payableOrders(tx, payment);
    for (const { id } of unpaid) tx.publish(recordChanged({ kind: 'order', id }, [buyerId]));
    if (state.status !== 'succeeded') return;

    const asAsked = state.receivedCents === payment.amountCents && state.currency === 'EUR';
    const paid = asAsked ? unpaid : [];
    await markPaid(tx, paid, { paymentMethod: payment.method, paymentRef: ref });
    const amountCents = state.receivedCents - totalOf(paid);
    if (amountCents > 0)
      await oweRefund(tx, { paymentRef: ref, orderId: null, buyerId, amountCents });
  });
}

/** Returns the payment's status at the provider. */
export async function syncPayment(context: Context, payment: Payment): Promise<Payment['status']> {
  const state = await providerOf(context).retrieve(payment.ref);
  await recordPaymentState(context, payment, state);
  return state.status;
}

/** Stops a payment if the provider still can, and records the money if it has come instead. */
export async function stopPayment(context: Context, payment: Payment): Promise<void> {
  if ((await syncPayment(context, payment)) !== 'open') return;
  await recordPaymentState(context, payment, await providerOf(context).cancel(payment.ref));
}

/** Covers for a lost webhook, without keeping the request waiting. */
export function recheckPaymentOf(context: Context, orderId: string): Promise<void> {
  return transact(context, async (tx) => {
    const checkout = tx.db
      .select({ id: orders.checkoutId })
      .from(orders)
      .where(eq(orders.id, orderId));
    const [payment] = await tx.db
      .update(payments)
      .set({ checkedAt: sql`now()` })
      .where(
        and(
          eq(payments.checkoutId, checkout),
          isLive,
          isNotNull(payments.pageUrl),
          lt(payments.checkedAt, secondsFromNow(-recheckSeconds)),
        ),
      )
      .returning();
    if (payment) tx.afterCommit(async (after) => void (await syncPayment(after, payment)));
  });
}
