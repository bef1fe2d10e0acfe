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

interface PageVisitor {
  returnTo: ClientKind;
  language: Language;
}

// By the payment's ref. The provider refuses to create one twice, so a double tap shares the call.
const pagesUnderWay = new Map<string, Promise<void>>();

/**
 * The page of a checkout's live payment, created at the provider on first use. If the provider does
 * not answer there is none, and the orders wait for the buyer to pay again.
 */
export async function paymentPageOf(
  context: Context,
  checkoutId: string,
  visitor: PageVisitor,
): Promise<string | undefined> {
  const payment = await livePayment(context, checkoutId);
  if (!payment || payment.pageUrl) return payment?.pageUrl ?? undefined;

  const { ref } = payment;
  if (!pagesUnderWay.has(ref)) {
    const creation = createPage(context, payment, visitor).finally(() => pagesUnderWay.delete(ref));
    pagesUnderWay.set(ref, creation);
  }
  return pageOnceCreated(context, payment);
}

async function pageOnceCreated(
  context: Context,
  { ref, checkoutId }: Payment,
): Promise<string | undefined> {
  await pagesUnderWay.get(ref);
  // Another request may have replaced the payment meanwhile.
  return (await livePayment(context, checkoutId))?.pageUrl ?? undefined;
}

async function createPage(
  context: Context,
  payment: Payment,
  { returnTo, language }: PageVisitor,
): Promise<void> {
  const unpaid = await unpaidOrders(context, payment.checkoutId);
  const [first] = unpaid;
  if (!first) return;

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
  // The second tap of a double tap must not stop the payment that the first is still creating.
  const usable = fits(payment, unpaid, method) && (await pageOnceCreated(context, payment));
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
