import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../e2e/support/api';
import type { Activity } from './pair';

const priceCents = 2500;
/** So few that products sell out while the faults go on. */
const stock = 5;

export const checkouts: Activity = async ({ shopper, owner, books }) => {
  const categories = await owner.read((api) => api.listCategories({ query: { kind: 'product' } }));
  const listing = { title: 'Phone case', categoryId: categories.items[0]!.id, priceCents, stock };
  const home = { name: 'Mila', line1: 'Damrak 1', postalCode: '1012 AB', city: 'Amsterdam' };
  const address = await shopper.write((api, idempotencyKey) =>
    api.addAddress({ body: { ...home, country: 'NL' }, idempotencyKey }),
  );
  const body = {
    addressId: address.id,
    paymentMethod: 'app_wallet',
    expectedTotalCents: priceCents,
  } as const;
  const productIds: string[] = [];
  const acknowledged: string[] = [];

  async function buy(productId: string) {
    await shopper.read((api) =>
      api.setCartQuantity({ params: { productId }, body: { quantity: 1 } }),
    );
    const { orders } = await shopper.write((api, idempotencyKey) =>
      api.checkOut({ body, idempotencyKey }),
    );
    acknowledged.push(orders[0]!.id);
    books.shopperCents -= priceCents;
  }

  return {
    async step() {
      const { id } = await owner.write((api, idempotencyKey) =>
        api.createProduct({ body: listing, idempotencyKey }),
      );
      productIds.push(id);
      for (let unit = 0; unit < stock; unit++) {
        await buy(id);
        await sleep(100);
      }
      await assert.rejects(buy(id), (error) => error instanceof Refusal && error.status === 409);
      await shopper.read((api) =>
        api.setCartQuantity({ params: { productId: id }, body: { quantity: 0 } }),
      );
    },

    async audit() {
      const stored = await shopper.readAll((api, cursor) => api.listOrders({ query: { cursor } }));
      assert.deepEqual(stored.map(({ id }) => id).sort(), acknowledged.toSorted());
      assert(stored.every(({ status }) => status === 'paid'));
      for (const id of productIds) {
        assert.equal((await owner.read((api) => api.readProduct({ params: { id } }))).stock, 0);
      }
      return { orders: acknowledged.length };
    },
  };
};
