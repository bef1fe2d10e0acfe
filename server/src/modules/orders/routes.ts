import type { orderRoutes, PlacedOrders } from '@marketplace/contract/orders';
import { text } from '@marketplace/contract/texts';
import { eq } from 'drizzle-orm';
import { countAttempt, type Allowance } from '../../core/attempts';
import type { Context } from '../../core/context';
import type { Handlers } from '../../core/handlers';
import { partyMoves } from '../../core/partyMoves';
import { conflict, notFound, Refusal } from '../../core/refusal';
import { orders, payments } from '../../db/schema/orders';
import { onlyRow } from '../../db/statements';
import { readUser } from '../accounts/users';
import { checkOut } from './checkout';
import { moveOrder } from './moves';
import { payAgain, paymentPageOf, reviewLastAttempt } from './paymentPage';
import { offeredMethods, recheckPaymentOf, requireOffered, syncPayment } from './payments';
import { providerIsDown } from './provider';
import { listOrders, ordersOfCheckout, readOrder } from './queries';
import { renderReceipt } from './receipt';
import { tryRefund } from './refunds';

// An unpaid order holds stock for nothing, and each attempt is a call to the provider.
const paymentsPerBuyer: Allowance = { name: 'payment', max: 60, perMinutes: 60 };
const receiptsPerPerson: Allowance = { name: 'receipt', max: 600, perMinutes: 60 };

const making = partyMoves(moveOrder, readOrder);

/** Comes after the commit, because it may call the provider. */
async function placedOrders(...checkout: Parameters<typeof paymentPageOf>): Promise<PlacedOrders> {
  const [context, checkoutId] = checkout;
  const paymentUrl = await paymentPageOf(...checkout);
  return { orders: await ordersOfCheckout(context, checkoutId), paymentUrl };
}

async function followWebhook(
  context: Context,
  about: 'payment' | 'refund',
  ref: string,
): Promise<void> {
  if (about === 'refund') return tryRefund(context, ref);
  const [payment] = await context.db.select().from(payments).where(eq(payments.ref, ref));
  if (payment) await syncPayment(context, payment);
}

export const orderHandlers: Handlers<typeof orderRoutes> = {
  listPaymentMethods: async (_, context) => ({ methods: offeredMethods(context) }),

  async checkOut({ caller: { userId }, body, language, commit }, context) {
    const { checkoutId } = await commit(async (tx) => {
      const placed = await checkOut(tx, userId, body);
      if (body.paymentMethod !== 'app_wallet') await countAttempt(tx, paymentsPerBuyer, userId);
      return placed;
    });
    return placedOrders(context, checkoutId, { ...body, language });
  },

  async payOrder({ caller, params, body, language, commit }, context) {
    const { role } = await readOrder(context, params.id, caller.userId);
    if (role !== 'buyer') throw new Refusal(403, text('errors.otherPartysMove'));
    const order = onlyRow(await context.db.select().from(orders).where(eq(orders.id, params.id)));
    const method = body.paymentMethod ?? order.paymentMethod;
    const isUnpaid = order.status === 'pending_payment';
    if (isUnpaid) {
      requireOffered(context, method);
      await countAttempt(context, paymentsPerBuyer, caller.userId);
      await reviewLastAttempt(context, order, method).catch(providerIsDown(context));
    }
    await commit(async (tx) => {
      if (!isUnpaid) throw conflict(text('errors.statusChanged'));
      await payAgain(tx, order, method);
      return { id: order.id };
    });
    return placedOrders(context, order.checkoutId, { ...body, language });
  },

  listOrders: ({ caller, query }, context) => listOrders(context, caller, query),

  async readOrder({ caller, params }, context) {
    const order = await readOrder(context, params.id, caller.userId);
    if (order.payment) await recheckPaymentOf(context, order.id);
    return order;
  },

  async readReceipt({ caller, params, language }, context) {
    const order = await readOrder(context, params.id, caller.userId);
    const { paidAt } = order;
    if (!paidAt) throw conflict(text('orders.noReceipt'));
    await countAttempt(context, receiptsPerPerson, caller.userId);
    const buyersLanguage =
      order.role === 'buyer' ? language : (await readUser(context, order.buyerId)).language;
    return {
      bytes: await renderReceipt({ ...order, paidAt }, buyersLanguage),
      headers: { 'content-disposition': `attachment; filename="${order.number}.pdf"` },
    };
  },

  shipOrder: making('ship'),
  deliverOrder: making('deliver'),
  cancelOrder: making('cancel'),

  async receivePaymentWebhook({ body, headers }, context) {
    if (!context.payments) throw notFound();
    const hint = context.payments.readWebhook(body, headers);
    if (hint === 'forged') throw new Refusal(401, text('checkout.badSignature'));
    // An error makes the provider send the webhook again.
    if (hint !== 'irrelevant') {
      await followWebhook(context, hint.about, hint.ref).catch(providerIsDown(context));
    }
    return { ok: true };
  },
};
