import { slugOf } from '@marketplace/contract/ownStore';
import { searchableText } from '@marketplace/contract/search';
import { storeTakes, type StoreService } from '@marketplace/contract/stores';
import { text } from '@marketplace/contract/texts';
import { eq } from 'drizzle-orm';
import { conflict, invalid } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { stores } from '../../db/schema/stores';
import { holdAccount } from '../accounts/users';

export const storeSummaryColumns = {
  id: stores.id,
  name: stores.name,
  logoKey: stores.logoKey,
  country: stores.country,
  city: stores.city,
  status: stores.status,
};

/** The columns that follow from a store's name and city. */
export function namingOf(store: { name: string; city: string }): {
  slug: string;
  searchText: string;
} {
  return { slug: slugOf(store.name), searchText: searchableText(store.name, store.city) };
}

/** The store that an offer or a repair is addressed to, if this person may send it one. */
export async function requireRecipientStore(
  tx: Transaction,
  storeId: string,
  service: StoreService,
  senderId: string,
): Promise<typeof stores.$inferSelect> {
  await holdAccount(tx, senderId);
  // The lock makes a suspension or a deletion wait for the new record, so that it sees it.
  const [store] = await tx.db.select().from(stores).where(eq(stores.id, storeId)).for('share');
  if (!store) throw invalid('storeId', text('stores.choose'));
  if (store.ownerId === senderId) throw invalid('storeId', text('stores.ownStore'));
  if (!storeTakes(service, store)) throw conflict(text(`stores.notTaking.${service}`), 'storeId');
  return store;
}
