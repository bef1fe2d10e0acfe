import { z } from 'zod';
import { id } from './fields';
import type { Range } from './limits';
import { photo } from './media';
import { problem } from './problems';
import { productParams, sellingStore, type SellingStore } from './products';
import { defineRoutes } from './route';

export const maxCartLines = 100;
/** Zero takes the line out of the cart. */
export const quantityRange: Range = { min: 0, max: 999 };

export const cartLine = z
  .object({
    userId: id,
    productId: id,
    title: z.string(),
    cover: photo.nullable(),
    unitPriceCents: z.number(),
    quantity: z.number().describe('Can exceed `stock`, if others have bought since'),
    stock: z.number(),
    unavailable: z.boolean().describe('Sold out or not on sale, and so left out of every total'),
  })
  .meta({ id: 'CartLine' });
export type CartLine = z.infer<typeof cartLine>;

const totals = z.object({
  subtotalCents: z.number(),
  shippingCents: z.number(),
  totalCents: z.number(),
});
export type CartTotals = z.infer<typeof totals>;

/** What becomes one order. */
export const cartGroup = z.object({
  store: sellingStore,
  lines: z.array(cartLine),
  ...totals.shape,
});
export type CartGroup = z.infer<typeof cartGroup>;

export const cart = z.object({ groups: z.array(cartGroup), ...totals.shape }).meta({ id: 'Cart' });
export type Cart = z.infer<typeof cart>;

function sum<Item>(items: Item[], amountOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

function totalsOf(subtotalCents: number, shippingCents: number): CartTotals {
  return { subtotalCents, shippingCents, totalCents: subtotalCents + shippingCents };
}

/** The lines that the totals count, and that checkout buys. */
export function buyable(lines: CartLine[]): CartLine[] {
  return lines.filter((line) => !line.unavailable);
}

/** Adds a cart up. A store charges its shipping once, and only if it has something to send. */
export function priceCart(contents: { store: SellingStore; lines: CartLine[] }[]): Cart {
  const groups = contents
    .filter(({ lines }) => lines.length > 0)
    .map(({ store, lines }) => {
      const counted = buyable(lines);
      const subtotal = sum(counted, (line) => line.unitPriceCents * line.quantity);
      return { store, lines, ...totalsOf(subtotal, counted.length > 0 ? store.shippingCents : 0) };
    });
  const subtotal = sum(groups, (group) => group.subtotalCents);
  const shipping = sum(groups, (group) => group.shippingCents);
  return { groups, ...totalsOf(subtotal, shipping) };
}

export function linesOf({ groups }: Cart): CartLine[] {
  return groups.flatMap((group) => group.lines);
}

/** Whether the line asks for more than is left, which checkout refuses. */
export function exceedsStock(line: CartLine): boolean {
  return !line.unavailable && line.quantity > line.stock;
}

export const cartRoutes = defineRoutes({
  readCart: {
    method: 'GET',
    path: '/cart',
    summary: "The whole cart at today's prices, grouped by store",
    access: 'user',
    response: cart,
  },
  setCartQuantity: {
    method: 'PUT',
    path: '/cart/:productId',
    summary: 'Set how many the cart holds, capped at the stock. Zero removes the line',
    access: 'user',
    params: productParams,
    body: z.object({
      quantity: z
        .int(problem('cart.quantityRange', { max: quantityRange.max }))
        .min(quantityRange.min)
        .max(quantityRange.max),
    }),
    response: z.object({
      ...cart.shape,
      cappedAt: z.number().nullable().describe('The stock, if it was less than was asked for'),
    }),
  },
});
