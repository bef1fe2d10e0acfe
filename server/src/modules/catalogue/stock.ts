import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../core/transaction';
import { products } from '../../db/schema/catalogue';
import { stores } from '../../db/schema/stores';

export interface Units {
  productId: string;
  quantity: number;
}

/**
 * Holds the products' price, stock and store still until the transaction ends. Stores come first,
 * because a change of a store's status rewrites its products; then ids give every taker one order.
 */
export async function lockProducts({ db }: Transaction, productIds: string[]): Promise<void> {
  const wanted = inArray(products.id, productIds);
  const storeIds = db.select({ id: products.storeId }).from(products).where(wanted);
  await db
    .select({ id: stores.id })
    .from(stores)
    .where(inArray(stores.id, storeIds))
    .orderBy(stores.id)
    .for('share');
  await db
    .select({ id: products.id })
    .from(products)
    .where(wanted)
    .orderBy(products.id)
    .for('no key update');
}

async function moveStock(tx: Transaction, units: Units[], sign: 1 | -1): Promise<string[]> {
  const productIds = units.map(({ productId }) => productId);
  const changes = units.map(({ quantity }) => sign * quantity);
  await lockProducts(tx, productIds);
  const newStock = sql`${products.stock} + moved.change`;
  const changed = await tx.db
    .update(products)
    .set({ stock: newStock })
    .from(
      sql`unnest(${sql.param(productIds)}::uuid[], ${sql.param(changes)}::int[]) as moved (id, change)`,
    )
    .where(sql`${eq(products.id, sql`moved.id`)} and ${newStock} >= 0`)
    .returning({ id: products.id });
  return productIds.filter((productId) => !changed.some(({ id }) => id === productId));
}

/** Returns the ids of the products that had too few. The caller then rolls back. */
export function reserveStock(tx: Transaction, units: Units[]): Promise<string[]> {
  return moveStock(tx, units, -1);
}

export async function returnStock(tx: Transaction, units: Units[]): Promise<void> {
  await moveStock(tx, units, 1);
}
