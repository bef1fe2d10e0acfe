import { randomUUID } from 'node:crypto';
import type { NewProduct, ProductEdit } from '@marketplace/contract/products';
import type { Photo } from '@marketplace/contract/media';
import { text } from '@marketplace/contract/texts';
import { and, eq, sql } from 'drizzle-orm';
import { conflict, found, Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { products } from '../../db/schema/catalogue';
import { stores } from '../../db/schema/stores';
import { requireCategory } from '../categories/categories';
import { attachPhotos, detachPhotos } from '../media/links';
import { searchWordsOf } from './searchWords';

function showPhotos(
  tx: Transaction,
  ownerId: string,
  recordId: string,
  keys: string[],
): Promise<Photo[]> {
  return attachPhotos(tx, { keys, ownerId, recordId, viewers: 'public' });
}

/** Returns the new product's id. A store may fill its shelves before it is verified. */
export async function createProduct(
  tx: Transaction,
  ownerId: string,
  { imageKeys, ...details }: NewProduct,
): Promise<string> {
  const [store] = await tx.db
    .select({ storeId: stores.id, storeStatus: stores.status, storeCountry: stores.country })
    .from(stores)
    .where(eq(stores.ownerId, ownerId))
    .for('share');
  if (!store) throw new Refusal(403, text('products.needsStore'));
  await requireCategory(tx, details.categoryId, 'product');

  const id = randomUUID();
  const photos = await showPhotos(tx, ownerId, id, imageKeys);
  await tx.db
    .insert(products)
    .values({ ...details, ...store, id, photos, searchWords: searchWordsOf(details) });
  return id;
}

export async function editProduct(
  tx: Transaction,
  ownerId: string,
  id: string,
  { imageKeys, expectedStock, ...changes }: ProductEdit,
): Promise<void> {
  const ownStore = tx.db.select({ id: stores.id }).from(stores).where(eq(stores.ownerId, ownerId));
  const [owned] = await tx.db
    .select({ title: products.title, description: products.description, stock: products.stock })
    .from(products)
    .where(and(eq(products.id, id), eq(products.storeId, ownStore)))
    .for('no key update');
  const before = found(owned);

  if (changes.stock !== undefined && before.stock !== expectedStock) {
    throw conflict(text('products.stockMoved', { stock: before.stock }), 'stock');
  }
  if (changes.categoryId) await requireCategory(tx, changes.categoryId, 'product');
  const photos = imageKeys && (await showPhotos(tx, ownerId, id, imageKeys));
  if (imageKeys) await detachPhotos(tx, id, imageKeys);

  const searchWords = searchWordsOf({ ...before, ...changes });
  await tx.db
    .update(products)
    .set({ ...changes, photos, searchWords, updatedAt: sql`clock_timestamp()` })
    .where(eq(products.id, id));
}
