import type { Page } from '@marketplace/contract/fields';
import type { FailingRefund } from '@marketplace/contract/orders';
import { text } from '@marketplace/contract/texts';
import { and, eq, getTableColumns, gte, isNull, lt, lte, or, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../../core/context';
import { system } from '../../core/flowEngine';
import type { ScheduledJob } from '../../core/jobs';
import { notify } from '../../core/notify';
import { pagesByTime } from '../../core/paging';
import { conflict, found } from '../../core/refusal';
import { transact, type Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { orders, payments, refunds } from '../../db/schema/orders';
import { onlyRow, secondsFromNow } from '../../db/statements';
import { newProviderRef, type RefundState } from '../../services/payments/paymentProvider';
import { holdAccount } from '../accounts/users';
import { postToWallets } from '../wallet/ledger';
import { holdBuyer, orderEngine, type OrderRow } from './engine';
import { providerOf, workThrough } from './provider';

type Refund = typeof refunds.$inferSelect;
type RefundChanges = PgUpdateSetSource<typeof refunds>;

/** The waits double from a minute, so the last automatic try comes after about a day and a half. */
export const refundFailures = { shownToAdmins: 3, givenUp: 12 };
const pendingRecheckSeconds = 600;
/** A refund that the provider neither fails nor finishes is shown to admins after this long. */
const stuckAfterSeconds = 7 * 86_400;

const unreturned = isNull(refunds.returnedAt);

/** Records the debt with the change that caused it. The provider is asked after the commit. */
export async function oweRefund(
  tx: Transaction,
  debt: Pick<Refund, 'paymentRef' | 'orderId' | 'buyerId' | 'amountCents'>,
): Promise<void> {
  const ref = newProviderRef('ref');
  await tx.db.insert(refunds).values({ ...debt, ref, nextTryAt: secondsFromNow(60) });
  tx.afterCommit((context) => tryRefund(context, ref));
}

/** Sends an order's total back the way it came. */
export async function refundBuyer(tx: Transaction, order: OrderRow): Promise<OrderRow> {
  const { id, buyerId, paymentRef, totalCents: amountCents } = order;
  if (paymentRef) {
    await oweRefund(tx, { paymentRef, orderId: id, buyerId, amountCents });
    return order;
  }
  await holdAccount(tx, buyerId, () => conflict(text('orders.walletClosed')));
  await postToWallets(tx, [{ userId: buyerId, amountCents, reason: 'refund', refId: id }]);
  return orderEngine.move(tx, id, 'return_money', system, {});
}

async function recordReturn(tx: Transaction, refund: Refund): Promise<void> {
  await holdBuyer(tx, refund.buyerId);
  const first = await tx.db
    .update(refunds)
    .set({ returnedAt: sql`clock_timestamp()` })
    .where(and(eq(refunds.id, refund.id), unreturned))
    .returning({ id: refunds.id });
  if (first.length === 0) return;
  if (refund.orderId) {
    await orderEngine.move(tx, refund.orderId, 'return_money', system, {});
    return;
  }

  const { id } = await tx.db
    .select({ id: orders.id })
    .from(payments)
    .innerJoin(orders, eq(orders.checkoutId, payments.checkoutId))
    .where(eq(payments.ref, refund.paymentRef))
    .orderBy(orders.createdAt)
    .then(onlyRow);
  await notify(tx, refund.buyerId, {
    type: 'order',
    about: { kind: 'order', id },
    text: text('orders.notice.surplus', { total: refund.amountCents }),
  });
}

/** Starts a refund at the provider, or learns how it stands. Safe to repeat, and to run twice at once. */
export async function tryRefund(context: Context, ref: string): Promise<void> {
  const thisTry = and(eq(refunds.ref, ref), unreturned);
  const [refund] = await context.db.select().from(refunds).where(thisTry);
  if (!refund) return;

  const failure = (lastError: string): RefundChanges => ({
    lastError,
    failures: refund.failures + 1,
    nextTryAt: secondsFromNow(60 * 2 ** Math.min(refund.failures, refundFailures.givenUp)),
  });
  async function update(changes: RefundChanges): Promise<void> {
    await context.db.update(refunds).set(changes).where(thisTry);
  }

  let state: RefundState;
  try {
    state = await providerOf(context).refund(refund);
  } catch (error) {
    // The money may have left, so the next try keeps the name.
    return update(failure(String(error)));
  }
  if (state.status === 'failed')
    return update({ ...failure(state.why), ref: newProviderRef('ref') });
  if (state.status === 'pending')
    return update({ nextTryAt: secondsFromNow(pendingRecheckSeconds) });
  await transact(context, (tx) => recordReturn(tx, refund));
}

export const retryDueRefunds: ScheduledJob = {
  name: 'retry-due-refunds',
  cron: '* * * * *',
  async run(context) {
    const due = await context.db
      .select({ ref: refunds.ref })
      .from(refunds)
      .where(
        and(
          unreturned,
          lte(refunds.nextTryAt, sql`now()`),
          lt(refunds.failures, refundFailures.givenUp),
        ),
      );
    await workThrough(context, due, ({ ref }) => tryRefund(context, ref));
  },
};

const needsAdmin = or(
  gte(refunds.failures, refundFailures.shownToAdmins),
  lt(refunds.createdAt, secondsFromNow(-stuckAfterSeconds)),
);

const failingRefundPages = pagesByTime(
  refunds,
  ['createdAt', 'id'],
  ({ db, after }) =>
    db
      .select({
        ...getTableColumns(refunds),
        orderNumber: orders.number,
        buyerName: users.displayName,
      })
      .from(refunds)
      .innerJoin(users, eq(users.id, refunds.buyerId))
      .leftJoin(orders, eq(orders.id, refunds.orderId))
      .where(and(unreturned, needsAdmin, after)),
  () => true,
);

export function listFailingRefunds(
  { db }: Context,
  cursor: string | undefined,
): Promise<Page<FailingRefund>> {
  return failingRefundPages(db, cursor, {});
}

/** One more try, at an admin's word. The refund stays on their list until the money is back. */
export async function retryRefund(tx: Transaction, id: string): Promise<Refund> {
  const [row] = await tx.db.select().from(refunds).where(eq(refunds.id, id));
  const refund = found(row);
  if (refund.returnedAt) throw conflict(text('errors.statusChanged'));
  tx.afterCommit((context) => tryRefund(context, refund.ref));
  return refund;
}
