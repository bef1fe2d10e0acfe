import { randomUUID } from 'node:crypto';
import {
  deletionBlockers,
  type DeletionBlocker,
  type DeletionOutlook,
} from '@marketplace/contract/erasure';
import { openOfferStatuses } from '@marketplace/contract/offerFlow';
import { openOrderStatuses } from '@marketplace/contract/orderFlow';
import { deviceAtShopStatuses, repairFlow } from '@marketplace/contract/repairFlow';
import { text } from '@marketplace/contract/texts';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { system } from '../../core/flowEngine';
import { conflict } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { offers } from '../../db/schema/offers';
import { orders, refunds } from '../../db/schema/orders';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { secondsFromNow } from '../../db/statements';
import { replacePassword } from '../accounts/passwordChange';
import { holdAccount, readUser } from '../accounts/users';
import type { Party } from '../chat/parties';
import { offerEngine } from '../offers/engine';
import { repairEngine } from '../repairs/engine';
import { involving, shared } from './deals';

const closableRepairStatuses = repairFlow.steps
  .filter(({ by }) => by.includes('system'))
  .map(({ from }) => from);

const openOffers = (person: Party): SQL | undefined =>
  and(involving(person, shared.offers), inArray(offers.status, openOfferStatuses));
const openRepairs = (person: Party): SQL | undefined =>
  and(involving(person, shared.repairs), inArray(repairs.status, closableRepairStatuses));

/** In the order in which a deal can pass through them, so that one which moves on is still seen. */
async function findBlockers({ db }: Context, person: Party): Promise<DeletionBlocker[]> {
  const ordersThat = (are: SQL | undefined): Promise<number> =>
    db.$count(orders, and(involving(person, shared.orders), are));
  // Money that arrived too late, or twice, is owed without an order.
  const owedToThem = and(eq(refunds.buyerId, person.userId), isNull(refunds.returnedAt));
  const counts: Record<DeletionBlocker, number> = {
    openOrder: await ordersThat(inArray(orders.status, openOrderStatuses)),
    refund:
      (await ordersThat(eq(orders.refundPending, true))) + (await db.$count(refunds, owedToThem)),
    unsettledOffer: await db.$count(
      offers,
      and(involving(person, shared.offers), eq(offers.stage, 'to_settle')),
    ),
    deviceAtShop: await db.$count(
      repairs,
      and(involving(person, shared.repairs), inArray(repairs.status, deviceAtShopStatuses)),
    ),
  };
  return deletionBlockers.filter((blocker) => counts[blocker] > 0);
}

export async function previewDeletion(context: Context, person: Party): Promise<DeletionOutlook> {
  const { db } = context;
  const open =
    (await db.$count(offers, openOffers(person))) + (await db.$count(repairs, openRepairs(person)));
  return {
    blockers: await findBlockers(context, person),
    lostBalanceCents: (await readUser(context, person.userId)).walletBalanceCents,
    closesDeals: open > 0,
  };
}

/** The locks settle any race with the other party's move, in one order for everybody. */
async function closeOpenDeals(tx: Transaction, person: Party): Promise<void> {
  const { db } = tx;
  const lock = 'no key update';
  const offersToClose = await db
    .select()
    .from(offers)
    .where(openOffers(person))
    .orderBy(offers.id)
    .for(lock);
  for (const offer of offersToClose) {
    const withdraws = offer.status === 'submitted' && offer.senderId === person.userId;
    await offerEngine.move(tx, offer.id, withdraws ? 'withdraw' : 'decline', system, {});
  }
  const repairsToClose = await db
    .select()
    .from(repairs)
    .where(openRepairs(person))
    .orderBy(repairs.id)
    .for(lock);
  for (const repair of repairsToClose) {
    const declines = repair.status === 'submitted' && repair.storeId === person.storeId;
    await repairEngine.move(tx, repair.id, declines ? 'decline' : 'cancel', system, {});
  }
}

/** Closes the account, or refuses and changes nothing. Erasure follows later. */
export async function deleteAccount(
  tx: Transaction,
  userId: string,
  agreedLossCents = Infinity,
): Promise<void> {
  // These two locks wait for the deals that are being started, and rule out any after them.
  const { walletBalanceCents } = await holdAccount(tx, userId);
  const [store] = await tx.db
    .update(stores)
    .set({ status: 'suspended' })
    .where(eq(stores.ownerId, userId))
    .returning({ id: stores.id });
  const person = { userId, storeId: store?.id ?? null };

  // Closing comes first, because a deal that is accepted at the last moment is then a blocker.
  await closeOpenDeals(tx, person);
  const [blocker] = await findBlockers(tx, person);
  if (blocker) throw conflict(text(`erasure.blockedBy.${blocker}`));
  if (walletBalanceCents > agreedLossCents) {
    throw conflict(text('erasure.balanceRose', { amount: walletBalanceCents }));
  }

  await replacePassword(tx, userId, null);
  // Every way in goes now, which also frees the address for a new account.
  await tx.db
    .update(users)
    .set({
      email: `${randomUUID()}@deleted.invalid`,
      externalId: null,
      isAdmin: false,
      deletionRequestedAt: secondsFromNow(0),
    })
    .where(eq(users.id, userId));
}
