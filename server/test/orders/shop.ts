import type { Order, PaymentMethod } from '@marketplace/contract/orders';
import { eq, inArray } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { products } from '../../src/db/schema/catalogue';
import { orders } from '../../src/db/schema/orders';
import { refundedCents } from '../../src/demo/sandbox/api';
import { sweepUnpaidOrders } from '../../src/modules/orders/sweep';
import { checkOut, startServerWithPayments } from '../support/orders';
import { signUp, signUpOwner, type Person } from '../support/people';
import { addProduct, putInCart } from '../support/products';

export const eventually = (check: () => unknown) => vi.waitFor(check, 20_000);

export const refOf = (paymentUrl: string | undefined) => paymentUrl!.split('/').at(-1)!;

export async function statusesOf(buyer: Person, some: Pick<Order, 'id'>[]) {
  const read = some.map(({ id }) => buyer.call('readOrder', { params: { id } }));
  return (await Promise.all(read)).map(({ status }) => status);
}

export async function balanceOf(person: Person) {
  return (await person.call('readAccount')).walletBalanceCents;
}

/** A server with the sandbox and two stores, of which the second charges €4.90 for shipping. */
export async function openShop() {
  const server = await startServerWithPayments();
  const owners = [
    await signUpOwner(server),
    await signUpOwner(server, { shippingCents: 490 }),
  ] as const;

  /** A new buyer with €25.00 of goods from the first store and 2 × €10.99 from the second. */
  async function fillCart(secondOwner: Person = owners[1]) {
    const buyer = await signUp(server);
    const goods = [
      await addProduct(owners[0], { priceCents: 2500, stock: 3 }),
      await addProduct(secondOwner, { priceCents: 1099, stock: 3 }),
    ] as const;
    await putInCart(buyer, goods[0].id);
    await putInCart(buyer, goods[1].id, 2);
    return { buyer, goods };
  }

  /** What the provider took and has not given back, by its own books. */
  function keptByProvider(ref: string) {
    const payment = server.sandbox.books.payments.get(ref);
    return payment ? (payment.amount_received ?? 0) - refundedCents(payment) : 0;
  }

  return {
    ...server,
    owners,
    fillCart,

    /** Two orders, of €25.00 and €26.88. */
    async checkOutBoth(method: PaymentMethod = 'card') {
      const { buyer, goods } = await fillCart();
      return { buyer, goods, ...(await checkOut(buyer, method)) };
    },

    async stockOf(goods: readonly { id: string }[]) {
      const rows = await server.db
        .select()
        .from(products)
        .where(
          inArray(
            products.id,
            goods.map(({ id }) => id),
          ),
        );
      return goods.map(({ id }) => rows.find((row) => row.id === id)!.stock);
    },

    async sweepAfterDeadline(buyer: Person) {
      await server.db
        .update(orders)
        .set({ payBy: new Date(0).toISOString() })
        .where(eq(orders.buyerId, buyer.id));
      await sweepUnpaidOrders.run(server.context);
    },

    keptByProvider,
    expectProviderToKeep: (ref: string, cents: number) =>
      eventually(() => expect(keptByProvider(ref)).toBe(cents)),
  };
}
