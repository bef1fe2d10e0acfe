import { and, eq, inArray, sql } from 'drizzle-orm';
import { erased } from '../../core/standIns';
import type { Transaction } from '../../core/transaction';
import { cartLines, products, wishlistItems } from '../../db/schema/catalogue';
import { conversations } from '../../db/schema/chat';
import { offers, offerSettlements } from '../../db/schema/offers';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';

/** Empties a store. Its rows stay for its customers' deals, which keep what was bought and paid. */
export async function eraseAsStore({ db }: Transaction, storeId: string): Promise<void> {
  await db
    .update(stores)
    .set({
      name: erased.store,
      slug: `_${storeId}`,
      searchText: '',
      description: '',
      city: '',
      streetAddress: null,
      logoKey: null,
    })
    .where(eq(stores.id, storeId));

  const stocked = eq(products.storeId, storeId);
  for (const list of [cartLines, wishlistItems]) {
    await db
      .delete(list)
      .where(inArray(list.productId, db.select({ id: products.id }).from(products).where(stocked)));
  }
  await db
    .update(products)
    .set({ title: erased.text, description: '', photos: [], searchWords: sql`''`, active: false })
    .where(stocked);
  await db
    .update(conversations)
    .set({ subject: erased.text })
    .where(and(eq(conversations.storeId, storeId), eq(conversations.contextType, 'product')));

  for (const deals of [offers, repairs]) {
    await db.update(deals).set({ storeNote: null }).where(eq(deals.storeId, storeId));
  }
  await db
    .update(offerSettlements)
    .set({ note: null })
    .from(offers)
    .where(
      and(
        eq(offers.storeId, storeId),
        eq(offerSettlements.offerId, offers.id),
        eq(offerSettlements.by, 'store'),
      ),
    );
}
