import { randomUUID } from 'node:crypto';
import {
  buyable,
  exceedsStock,
  linesOf,
  type Cart,
  type CartLine,
} from '@marketplace/contract/cart';
import { paymentMinutes } from '@marketplace/contract/orderFlow';
import type { CheckoutForm } from '@marketplace/contract/orders';
import { text } from '@marketplace/contract/texts';
import { conflict, Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { orderLines, orders } from '../../db/schema/orders';
import { onlyRow, secondsFromNow } from '../../db/statements';
import { copyOfAddress } from '../accounts/addresses';
import { holdAccount } from '../accounts/users';
import { readCart, removeCartLines } from '../catalogue/cart';
import { lockProducts, reserveStock } from '../catalogue/stock';
import { orderEngine } from './engine';
import { charge, requireOffered } from './payments';

/** Each line's problem is given under its product's id. */
function notEnoughStock(lines: CartLine[]): Refusal {
  const fields = lines.map(({ productId, stock, unavailable }) => [
    productId,
    unavailable ? text('cart.notOnSale') : text('checkout.onlyLeft', { stock }),
  ]);
  return new Refusal(409, text('checkout.notEnoughStock'), { fields: Object.fromEntries(fields) });
}

/** The cart, if it is what the buyer agreed to pay for. Unavailable lines are left in it. */
async function agreedCart(tx: Transaction, buyerId: string, expectedCents: number): Promise<Cart> {
  const cart = await readCart(tx, buyerId);
  const lines = linesOf(cart);
  if (lines.length === 0) throw conflict(text('checkout.emptyCart'));
  if (buyable(lines).length === 0) throw notEnoughStock(lines);
  if (lines.some(exceedsStock)) throw notEnoughStock(lines.filter(exceedsStock));
  if (cart.totalCents !== expectedCents) {
    throw conflict(text('checkout.totalChanged', { total: cart.totalCents }), 'expectedTotalCents');
  }
  return cart;
}

/** Reserves all of the stock or none, and places one order per store. Returns the first order. */
export async function checkOut(
  tx: Transaction,
  buyerId: string,
  { addressId, paymentMethod, expectedTotalCents }: Omit<CheckoutForm, 'returnTo'>,
): Promise<{ id: string; checkoutId: string }> {
  requireOffered(tx, paymentMethod);
  await holdAccount(tx, buyerId);
  const addressSnapshot = await copyOfAddress(tx, buyerId, addressId);

  const productIdsOf = (cart: Cart): string[] =>
    buyable(linesOf(cart)).map(({ productId }) => productId);
  await lockProducts(tx, productIdsOf(await agreedCart(tx, buyerId, expectedTotalCents)));
  // Only now do prices and stock stand still.
  const cart = await agreedCart(tx, buyerId, expectedTotalCents);
  const bought = buyable(linesOf(cart));
  const short = await reserveStock(tx, bought);
  if (short.length > 0)
    throw notEnoughStock(bought.filter((line) => short.includes(line.productId)));
  await removeCartLines(tx, buyerId, productIdsOf(cart));

  const checkout = { checkoutId: randomUUID(), buyerId };
  const payBy = secondsFromNow(paymentMinutes * 60);
  const placed = [];
  for (const { store, lines, ...totals } of cart.groups) {
    if (buyable(lines).length === 0) continue;
    const order = await tx.db
      .insert(orders)
      .values({ ...checkout, ...totals, storeId: store.id, paymentMethod, addressSnapshot, payBy })
      .returning()
      .then(onlyRow);
    await tx.db.insert(orderLines).values(
      buyable(lines).map((line, position) => ({
        ...line,
        orderId: order.id,
        position,
        titleSnapshot: line.title,
      })),
    );
    await orderEngine.open(tx, order.id, 'place', { userId: buyerId }, {});
    placed.push(order);
  }
  await charge(tx, checkout, placed, paymentMethod);
  return { id: onlyRow(placed).id, checkoutId: checkout.checkoutId };
}
