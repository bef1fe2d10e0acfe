import type { adminRoutes, ReviewedStore } from '@marketplace/contract/admin';
import type { Page } from '@marketplace/contract/fields';
import { openOfferStatuses } from '@marketplace/contract/offerFlow';
import type { RouteParts } from '@marketplace/contract/route';
import { text, type Text } from '@marketplace/contract/texts';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { recordChanged } from '../../core/events';
import { notify } from '../../core/notify';
import { afterText, pageOf, rowsPerRead } from '../../core/paging';
import { conflict, found } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { offers } from '../../db/schema/offers';
import { isOpenRepair, repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { cancelUnpaidOrdersAt } from '../orders/unpaid';
import { storeMatches, storePatterns } from '../stores/directory';
import {
  announceStore,
  changeStore,
  lockStore,
  ownStoreColumns,
  type StoreRow,
} from '../stores/ownStore';
import { contactColumns, recordAction } from './actions';

/** The store of a deleted account is out of an admin's reach, so that it stays hidden. */
function selectStores({ db }: Context, which: SQL | undefined): Promise<ReviewedStore[]> {
  return db
    .select({ ...ownStoreColumns, owner: contactColumns })
    .from(stores)
    .innerJoin(users, eq(users.id, stores.ownerId))
    .where(and(which, isNull(users.deletionRequestedAt)))
    .orderBy(stores.slug)
    .limit(rowsPerRead);
}

export async function readReviewedStore(context: Context, id: string): Promise<ReviewedStore> {
  const [store] = await selectStores(context, eq(stores.id, id));
  return found(store);
}

export async function listStoresForReview(
  context: Context,
  { status, q, cursor }: RouteParts<typeof adminRoutes.listStoresForReview>['query'],
): Promise<Page<ReviewedStore>> {
  const matches = q ? storeMatches(sql.param(storePatterns(q))) : undefined;
  const wanted = and(eq(stores.status, status), matches, afterText(stores.slug, cursor));
  return pageOf(await selectStores(context, wanted), (store) => [store.slug]);
}

/** What the parties may do depends on the store's status, so their screens must look again. */
async function announceOpenDeals(tx: Transaction, store: StoreRow): Promise<void> {
  const openOffers = await tx.db
    .select({ id: offers.id, senderId: offers.senderId })
    .from(offers)
    .where(and(eq(offers.storeId, store.id), inArray(offers.status, openOfferStatuses)));
  for (const { id, senderId } of openOffers) {
    tx.publish(recordChanged({ kind: 'offer', id }, [senderId, store.ownerId]));
  }
  const openRepairs = await tx.db
    .select({ id: repairs.id, requesterId: repairs.requesterId })
    .from(repairs)
    .where(and(eq(repairs.storeId, store.id), isOpenRepair(repairs.status)));
  for (const { id, requesterId } of openRepairs) {
    tx.publish(recordChanged({ kind: 'repair', id }, [requesterId, store.ownerId]));
  }
}

function tellOwner(tx: Transaction, { id, ownerId }: StoreRow, notice: Text): Promise<void> {
  return notify(tx, ownerId, { type: 'update', about: { kind: 'store', id }, text: notice });
}

async function setStatus(
  tx: Transaction,
  store: StoreRow,
  status: StoreRow['status'],
): Promise<void> {
  await tx.db.update(stores).set({ status }).where(eq(stores.id, store.id));
  announceStore(tx, store);
  await announceOpenDeals(tx, store);
}

export async function verifyStore(
  tx: Transaction,
  admin: Caller,
  id: string,
  checkedName: string | undefined,
): Promise<void> {
  const store = await lockStore(tx, eq(stores.id, id));
  const { name, ownerId: userId } = store;
  if (checkedName !== undefined && checkedName !== name) {
    throw conflict(text('errors.statusChanged'));
  }
  if (store.status === 'verified') return;
  await setStatus(tx, store, 'verified');
  await tellOwner(tx, store, text('myStore.notice.verified', { name }));
  await recordAction(tx, admin, { kind: 'verify_store', userId, recordId: id, note: name });
}

export async function suspendStore(
  tx: Transaction,
  admin: Caller,
  id: string,
  note: string | undefined,
): Promise<void> {
  const store = await lockStore(tx, eq(stores.id, id));
  if (store.status === 'suspended') return;
  const { name, ownerId: userId } = store;
  await setStatus(tx, store, 'suspended');
  tx.afterCommit((context) => cancelUnpaidOrdersAt(context, id));
  const notice = note
    ? text('myStore.notice.suspendedBecause', { name, note })
    : text('myStore.notice.suspended', { name });
  await tellOwner(tx, store, notice);
  await recordAction(tx, admin, { kind: 'suspend_store', userId, recordId: id, note });
}

export async function renameStore(
  tx: Transaction,
  admin: Caller,
  id: string,
  name: string,
): Promise<void> {
  const store = await lockStore(tx, eq(stores.id, id));
  if (store.name === name) return;
  await changeStore(tx, store, { name });
  await tellOwner(tx, store, text('myStore.notice.renamed', { name }));
  const note = `${store.name} → ${name}`;
  await recordAction(tx, admin, {
    kind: 'rename_store',
    userId: store.ownerId,
    recordId: id,
    note,
  });
}
