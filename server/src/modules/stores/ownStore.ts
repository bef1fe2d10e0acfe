import { slugOf, type OwnStore, type StoreDetails } from '@marketplace/contract/ownStore';
import { text } from '@marketplace/contract/texts';
import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { accountChanged, recordChanged } from '../../core/events';
import { conflict, found, type Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { stores } from '../../db/schema/stores';
import { isUniqueViolation } from '../../db/statements';
import { holdAccount } from '../accounts/users';
import { attachPhotos, detachPhotos } from '../media/links';
import { storeColumns } from './directory';
import { namingOf } from './stores';

export type StoreRow = typeof stores.$inferSelect;

export const ownStoreColumns = { ...storeColumns, streetAddress: stores.streetAddress };

const nameTaken = (): Refusal => conflict(text('myStore.nameTaken'), 'name');

export async function readOwnStore({ db }: Context, ownerId: string): Promise<OwnStore> {
  const [store] = await db.select(ownStoreColumns).from(stores).where(eq(stores.ownerId, ownerId));
  return found(store);
}

/** Waits for the offers and orders that are being sent to the store, and holds back new ones. */
export async function lockStore({ db }: Transaction, which: SQL): Promise<StoreRow> {
  const [store] = await db.select().from(stores).where(which).for('no key update');
  return found(store);
}

export function announceStore(tx: Transaction, { id, ownerId }: StoreRow): void {
  tx.publish(recordChanged({ kind: 'store', id }, [ownerId]));
  tx.publish(accountChanged(ownerId));
}

async function setLogo(tx: Transaction, store: StoreRow, logoKey: string | null): Promise<void> {
  const keys = logoKey ? [logoKey] : [];
  const { id: recordId, ownerId } = store;
  await attachPhotos(tx, { keys, ownerId, recordId, viewers: 'public', field: 'logoKey' });
  await detachPhotos(tx, recordId, keys);
}

export async function createStore(
  tx: Transaction,
  ownerId: string,
  details: StoreDetails,
): Promise<OwnStore> {
  await holdAccount(tx, ownerId);
  const streetAddress = details.streetAddress || null;
  const [store] = await tx.db
    .insert(stores)
    .values({ ...details, ...namingOf(details), streetAddress, ownerId })
    .onConflictDoNothing()
    .returning();
  if (!store) {
    const ownsOne = await tx.db.$count(stores, eq(stores.ownerId, ownerId));
    throw ownsOne ? conflict(text('myStore.onlyOne')) : nameTaken();
  }
  await setLogo(tx, store, store.logoKey);
  announceStore(tx, store);
  return readOwnStore(tx, ownerId);
}

/** Writes changes to a store that `lockStore` has read. */
export async function changeStore(
  tx: Transaction,
  store: StoreRow,
  changes: Partial<StoreDetails>,
): Promise<void> {
  const changed = { ...store, ...changes };
  await tx.db
    .update(stores)
    .set({ ...changes, ...namingOf(changed), streetAddress: changed.streetAddress || null })
    .where(eq(stores.id, store.id))
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? nameTaken() : error;
    });
  if (changed.logoKey !== store.logoKey) await setLogo(tx, store, changed.logoKey);
  announceStore(tx, store);
}

export async function editStore(
  tx: Transaction,
  ownerId: string,
  changes: Partial<StoreDetails>,
): Promise<OwnStore> {
  const store = await lockStore(tx, eq(stores.ownerId, ownerId));
  // The badge vouches for a name, so a store cannot take another's once it has the badge.
  if (store.status !== 'pending' && slugOf(changes.name ?? store.name) !== store.slug) {
    throw conflict(text('myStore.nameFixed'), 'name');
  }
  await changeStore(tx, store, changes);
  return readOwnStore(tx, ownerId);
}
