import type { OrderParty, OrderStatus } from '@marketplace/contract/orderFlow';
import type { Order, OrderSummary } from '@marketplace/contract/orders';
import type { Locale } from '../../lib/i18n';
import type { Standing } from '../deals/TurnBanner';
import type { Tone } from '../ui/Badge';

const whoseTurn: Partial<Record<OrderStatus, OrderParty>> = {
  pending_payment: 'buyer',
  paid: 'store',
};

const tones: Record<OrderStatus, Tone> = {
  pending_payment: 'neutral',
  paid: 'success',
  shipped: 'success',
  delivered: 'success',
  cancelled: 'muted',
  refunded: 'muted',
};

export function standingOf({ status, role }: OrderSummary, { t }: Locale): Standing {
  return {
    label: t(`orders.status.${status}`),
    tone: whoseTurn[status] === role ? 'attention' : tones[status],
  };
}

export function otherPartyOf(order: OrderSummary): string {
  return order.role === 'buyer' ? order.store.name : order.buyerName;
}

/** Where the order stands, and what happens next. */
export function sentenceOf(order: Order, { t, time }: Locale): string {
  const { status, payment } = order;
  if (order.refundPending) return t('orders.refundPending');
  if (payment) return t(`orders.payment.${payment.state}`, { time: time(payment.payBy) });
  const words = { name: otherPartyOf(order), total: order.totalCents };
  if (status === 'paid' || status === 'shipped') {
    return t(`orders.turn.${order.role === 'buyer' ? 'buyer' : 'store'}.${status}`, words);
  }
  return t(`orders.turn.${status}`, words);
}
