import type { Product, ProductSummary } from '@marketplace/contract/products';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { found } from '../../core/refusal';
import { products, wishlistItems } from '../../db/schema/catalogue';
import { stores } from '../../db/schema/stores';
import { given, isoText, prepared } from '../../db/statements';
import { keysAndCover } from '../media/photos';
import { storeSummaryColumns } from '../stores/stores';

/** Written without parameters, so that a prepared statement can use the partial indexes. */
export const onSale = sql<boolean>`(${products.active} and ${products.storeStatus} = 'verified')`;

export const sellingStoreColumns = { ...storeSummaryColumns, shippingCents: stores.shippingCents };

export const summaryColumns = {
  id: products.id,
  storeId: products.storeId,
  categoryId: products.categoryId,
  title: products.title,
  priceCents: products.priceCents,
  stock: products.stock,
  photos: products.photos,
  active: products.active,
  createdAt: isoText(products.createdAt),
  updatedAt: isoText(products.updatedAt),
};
export type SummaryRow = Pick<typeof products.$inferSelect, keyof typeof summaryColumns>;

export function summaryOf<Row extends SummaryRow>(row: Row): Row & ProductSummary {
  return Object.assign(row, keysAndCover(row.photos), { currency: 'EUR' as const });
}

const selectProduct = prepared((db) =>
  db
    .select({
      ...summaryColumns,
      description: products.description,
      store: sellingStoreColumns,
      wishlisted: sql<boolean>`${wishlistItems.userId} is not null`,
    })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .leftJoin(
      wishlistItems,
      and(eq(wishlistItems.userId, given('userId')), eq(wishlistItems.productId, products.id)),
    )
    .where(and(eq(products.id, given('id')), or(onSale, eq(stores.ownerId, given('userId'))))),
);

export async function readProduct(
  { db }: Context,
  id: string,
  caller: Caller | undefined,
): Promise<Product> {
  const [row] = await selectProduct(db).execute({ id, userId: caller?.userId ?? null });
  return summaryOf(found(row));
}
