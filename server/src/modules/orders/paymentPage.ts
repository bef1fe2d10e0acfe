import { phoneUrl, type ClientKind } from '@marketplace/contract/clients';
import type { Language } from '@marketplace/contract/languages';
import type { PaymentMethod } from '@marketplace/contract/orders';
import { text } from '@marketplace/contract/texts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { conflict } from '../../core/refusal';
import { transact, type Transaction } from '../../core/transaction';
import { translate } from '../../core/translate';
import { isLive, orders, payments } from '../../db/schema/orders';
import type { OrderRow } from './engine';
import { charge, livePayment, stopPayment, syncPayment, totalOf, type Payment } from './payments';
import { providerOf } from './provider';
import { isUnpaid, payableOrders, unpaidOrders, type Checkout } from './unpaid';

/**
 * The page of a checkout's live payment, created at the provider on first use. If the provider does
 * not answer there is none, and the orders wait for the buyer to pay again.
 */
export async function paymentPageOf(
  context: Context,
  checkoutId: string,
  { returnTo, language }: { returnTo: ClientKind; language: Language },
): Promise<string | undefined> {
  const payment = await livePayment(context, checkoutId);
  if (!payment || payment.pageUrl) return payment?.pageUrl ?? undefined;
  const unpaid = await unpaidOrders(context, checkoutId);
  const [first] = unpaid;
  if (!first) return undefined;

  const number = unpaid.map((order) => order.number).join(', ');
  const page = `orders/${first.id}`;
  try {
    const pageUrl = await providerOf(context).create({
      ...payment,
      language,
      description: translate(text('orders.numbered', { number }), language).slice(0, 255),
      returnUrl: returnTo === 'phone' ? phoneUrl(page) : `${context.publicUrl()}/${page}`,
      secondsToPay: Math.floor((Date.parse(first.payBy) - Date.now()) / 1000),
    });
    await context.db
      .update(payments)
      .set({ pageUrl })
      .where(and(eq(payments.ref, payment.ref), isLive));
  } catch (error) {
    context.log.warn({ err: error }, 'payment could not be created');
  }
  // A twin request may have created the payment, or replaced it, meanwhile.
  return (await livePayment(context, checkoutId))?.pageUrl ?? undefined;
}

function fits(payment: Payment, unpaid: OrderRow[], method: PaymentMethod): boolean {
  return payment.method === method && payment.amountCents === totalOf(unpaid);
}

/** Before paying again: learns how the last attempt ended, and stops it unless it can be used again. */
export async function reviewLastAttempt(
  context: Context,
  checkout: Checkout,
  method: PaymentMethod,
): Promise<void> {
  const payment = await livePayment(context, checkout.checkoutId);
  if (!payment) return;
  const unpaid = await transact(context, (tx) => payableOrders(tx, checkout));
  const usable = payment.pageUrl && fits(payment, unpaid, method);
  await (usable ? syncPayment : stopPayment)(context, payment);
}

/** Does nothing if the last attempt turns out to have paid, or can be used again. */
export async function payAgain(
  tx: Transaction,
  order: OrderRow,
  paymentMethod: PaymentMethod,
): Promise<void> {
  const unpaid = await payableOrders(tx, order);
  if (unpaid.length === 0) return;

  const live = await livePayment(tx, order.checkoutId);
  if (live && fits(live, unpaid, paymentMethod)) return;
  if (live) throw conflict(text('orders.payment.processing'));
  await tx.db
    .update(orders)
    .set({ paymentMethod })
    .where(and(eq(orders.checkoutId, order.checkoutId), isUnpaid));
  await charge(tx, order, unpaid, paymentMethod);
}
