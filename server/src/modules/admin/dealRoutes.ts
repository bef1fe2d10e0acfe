import type { AdminAction } from '@marketplace/contract/admin';
import type { adminDealRoutes } from '@marketplace/contract/adminDeals';
import type { Caller } from '../../core/caller';
import type { Commit, Handlers } from '../../core/handlers';
import type { Transaction } from '../../core/transaction';
import { closeOrder, refundOrder } from '../orders/moves';
import { findOrders, readAnyOrder } from '../orders/queries';
import { listFailingRefunds, retryRefund } from '../orders/refunds';
import { repairEngine } from '../repairs/engine';
import { readAction, recordAction, type NewAction } from './actions';
import { listOpenRepairs } from './repairs';

/** Does something, and answers with the record of it. */
function act(
  { caller, commit }: { caller: Caller; commit: Commit },
  deed: (tx: Transaction, adminId: string) => Promise<NewAction>,
): Promise<AdminAction> {
  return commit(async (tx) =>
    readAction(tx, await recordAction(tx, caller, await deed(tx, caller.userId))),
  );
}

export const adminDealHandlers: Handlers<typeof adminDealRoutes> = {
  findOrders: ({ query }, context) => findOrders(context, query),
  readAnyOrder: ({ params }, context) => readAnyOrder(context, params.id),

  refundOrder: ({ params: { id }, body: { note }, ...request }) =>
    act(request, async (tx, adminId) => {
      const { buyerId: userId, totalCents } = await refundOrder(tx, id, adminId, note);
      return { kind: 'refund_order', userId, recordId: id, amountCents: totalCents, note };
    }),

  closeOrder: ({ params: { id }, body: { note, status }, ...request }) =>
    act(request, async (tx, adminId) => {
      const order = await closeOrder(tx, id, adminId, note, status);
      const amountCents =
        order.refundPending || order.status === 'refunded' ? order.totalCents : null;
      return { kind: 'close_order', userId: order.buyerId, recordId: id, amountCents, note };
    }),

  listFailingRefunds: ({ query }, context) => listFailingRefunds(context, query.cursor),

  retryRefund: ({ params, ...request }) =>
    act(request, async (tx) => {
      const { buyerId: userId, orderId: recordId, amountCents } = await retryRefund(tx, params.id);
      return { kind: 'retry_refund', userId, recordId, amountCents };
    }),

  listOpenRepairs: ({ query }, context) => listOpenRepairs(context, query),

  closeRepair: ({ params: { id }, body: { note }, ...request }) =>
    act(request, async (tx, userId) => {
      const repair = await repairEngine.move(tx, id, 'cancel', { userId, as: 'admin' }, { note });
      return { kind: 'close_repair', userId: repair.requesterId, recordId: id, note };
    }),
};
