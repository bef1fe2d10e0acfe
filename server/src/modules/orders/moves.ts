import type { OrderMove, OrderStatus } from '@marketplace/contract/orderFlow';
import { eq } from 'drizzle-orm';
import type { Mover } from '../../core/flowEngine';
import type { Transaction } from '../../core/transaction';
import { orders } from '../../db/schema/orders';
import { orderEngine, type OrderInput, type OrderRow } from './engine';
import { refundBuyer } from './refunds';

export async function moveOrder(
  tx: Transaction,
  id: string,
  move: OrderMove,
  mover: Mover,
  input: OrderInput,
): Promise<OrderRow> {
  const order = await orderEngine.move(tx, id, move, mover, input);
  // No move is allowed while a refund is pending, so this one began it.
  return order.refundPending ? refundBuyer(tx, order) : order;
}

/** An admin gives back the money for an order that has left the store. */
export function refundOrder(
  tx: Transaction,
  id: string,
  adminId: string,
  note?: string,
): Promise<OrderRow> {
  return moveOrder(tx, id, 'refund', { userId: adminId, as: 'admin' }, { note });
}

/** An admin ends an order whose store is silent: delivered if it was shipped, else cancelled. */
export async function closeOrder(
  tx: Transaction,
  id: string,
  adminId: string,
  note?: string,
  /** The move follows from this, so one that the admin did not mean is refused. */
  seenStatus?: OrderStatus,
): Promise<OrderRow> {
  const [order] = await tx.db.select().from(orders).where(eq(orders.id, id));
  const move = (seenStatus ?? order?.status) === 'shipped' ? 'deliver' : 'cancel';
  return moveOrder(tx, id, move, { userId: adminId, as: 'admin' }, { note });
}
