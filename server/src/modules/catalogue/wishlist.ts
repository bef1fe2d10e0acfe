import type { Page } from '@marketplace/contract/fields';
import type { WishlistItem } from '@marketplace/contract/products';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { mapPage, pagesByTime } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { products, wishlistItems as items } from '../../db/schema/catalogue';
import { given } from '../../db/statements';
import { onSale, summaryColumns, summaryOf } from './products';

const wishlistPages = pagesByTime(items, ['addedAt', 'productId'], ({ db, after }) =>
  db
    .select({ productId: items.productId, addedAt: items.addedAt, product: summaryColumns })
    .from(items)
    .innerJoin(products, eq(products.id, items.productId))
    .where(and(eq(items.userId, given('userId')), onSale, after)),
);

/** A product that is off sale stays saved, and shows again when it is back. */
export async function listWishlist(
  { db }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<WishlistItem>> {
  const page = await wishlistPages(db, cursor, { userId });
  return mapPage(page, (row) => ({ ...row, userId, product: summaryOf(row.product) }));
}

export async function saveToWishlist(
  { db }: Context,
  userId: string,
  productId: string,
): Promise<void> {
  if ((await db.$count(products, and(eq(products.id, productId), onSale))) === 0) throw notFound();
  await db.insert(items).values({ userId, productId }).onConflictDoNothing();
}

export async function removeFromWishlist(
  { db }: Context,
  userId: string,
  productId: string,
): Promise<void> {
  await db.delete(items).where(and(eq(items.userId, userId), eq(items.productId, productId)));
}
