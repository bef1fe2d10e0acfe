import { maxCartLines, priceCart, type Cart, type CartLine } from '@marketplace/contract/cart';
import type { Photo } from '@marketplace/contract/media';
import type { SellingStore } from '@marketplace/contract/products';
import { text } from '@marketplace/contract/texts';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { conflict, found, invalid, type Refusal } from '../../core/refusal';
import { cartLines, products } from '../../db/schema/catalogue';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';
import { onSale, sellingStoreColumns } from './products';

const buyable = sql<boolean>`(${onSale} and ${products.stock} > 0)`;
const inCart = eq(cartLines.userId, given('userId'));

const selectLines = prepared((db) =>
  db
    .select({
      userId: cartLines.userId,
      productId: cartLines.productId,
      title: products.title,
      cover: sql<Photo | null>`${products.photos} -> 0`,
      unitPriceCents: products.priceCents,
      quantity: cartLines.quantity,
      stock: products.stock,
      unavailable: sql<boolean>`not ${buyable}`,
      store: sellingStoreColumns,
    })
    .from(cartLines)
    .innerJoin(products, eq(products.id, cartLines.productId))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(inCart)
    .orderBy(cartLines.addedAt, cartLines.productId),
);

/** Stores and lines stand in the order in which they were first added. */
export async function readCart({ db }: Context, userId: string): Promise<Cart> {
  const groups = new Map<string, { store: SellingStore; lines: CartLine[] }>();
  for (const { store, ...line } of await selectLines(db).execute({ userId })) {
    const group = groups.get(store.id) ?? { store, lines: [] };
    group.lines.push(line);
    groups.set(store.id, group);
  }
  return priceCart([...groups.values()]);
}

export async function removeCartLines(
  { db }: Context,
  userId: string,
  productIds: string[],
): Promise<void> {
  await db
    .delete(cartLines)
    .where(and(eq(cartLines.userId, userId), inArray(cartLines.productId, productIds)));
}

// The guards are part of the write, so that the usual case takes one statement.
const writeLine = prepared((db) => {
  const otherLines = db.$count(cartLines, and(inCart, ne(cartLines.productId, given('productId'))));
  return db
    .insert(cartLines)
    .select(
      sql`select ${given('userId')}::uuid, ${products.id},
          least(${given('quantity')}::int, ${products.stock}), clock_timestamp()
        from ${products}
        where ${products.id} = ${given('productId')} and ${buyable}
          and ${products.storeId} is distinct from ${given('ownStoreId')}::uuid
          and ${otherLines} < ${maxCartLines}`,
    )
    .onConflictDoUpdate({
      target: [cartLines.userId, cartLines.productId],
      set: { quantity: sql`excluded.quantity` },
    })
    .returning({ quantity: cartLines.quantity });
});

async function whyRefused({ db }: Context, caller: Caller, productId: string): Promise<Refusal> {
  const [product] = await db
    .select({ storeId: products.storeId, onSale, stock: products.stock })
    .from(products)
    .where(eq(products.id, productId));
  const { storeId, stock, onSale: listed } = found(product);
  if (storeId === caller.storeId) return invalid('productId', text('cart.ownProduct'));
  if (!listed) return conflict(text('cart.notOnSale'), 'quantity');
  if (stock === 0) return conflict(text('cart.soldOut'), 'quantity');
  return conflict(text('cart.full', { max: maxCartLines }), 'quantity');
}

/** Returns the quantity that the cart now holds, which is at most the stock. */
export async function setCartQuantity(
  context: Context,
  caller: Caller,
  productId: string,
  quantity: number,
): Promise<number> {
  const { userId, storeId: ownStoreId } = caller;
  if (quantity === 0) {
    await removeCartLines(context, userId, [productId]);
    return 0;
  }
  const [line] = await writeLine(context.db).execute({ userId, ownStoreId, productId, quantity });
  if (!line) throw await whyRefused(context, caller, productId);
  return line.quantity;
}
