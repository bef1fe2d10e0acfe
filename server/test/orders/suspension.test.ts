import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { stores } from '../../src/db/schema/stores';
import { checkOut, onPaymentPage } from '../support/orders';
import { fundWallet, signUpAdmin, signUpOwner, type Owner } from '../support/people';
import { balanceOf, eventually, openShop, refOf, statusesOf } from './shop';

const shop = await openShop();
const admin = await signUpAdmin(shop);

const suspend = ({ storeId: id }: Owner) => admin.call('suspendStore', { params: { id } });

/** Two unpaid orders: €25.00 at a store in good standing, and €21.98 at `owner`'s. */
async function startPaying() {
  const owner = await signUpOwner(shop);
  const { buyer, goods } = await shop.fillCart(owner);
  return { owner, buyer, goods, ...(await checkOut(buyer, 'card')) };
}

test('a suspension cancels the store’s unpaid orders, returns their stock and tells both sides', async () => {
  const { owner, buyer, goods, orders } = await startPaying();
  await suspend(owner);
  await eventually(async () =>
    expect(await statusesOf(buyer, orders)).toEqual(['pending_payment', 'cancelled']),
  );
  expect(await shop.stockOf(goods)).toEqual([2, 3]);
  const [kept, cancelled] = orders.map(({ id }) => ({ params: { id } }));
  expect((await buyer.attempt('payOrder', cancelled)).status).toBe(409);
  expect((await buyer.call('readOrder', kept)).payment?.dueCents).toBe(2500);
  for (const person of [buyer, owner]) {
    expect((await person.call('listNotifications')).items[0]).toMatchObject({
      refId: orders[1]!.id,
      text: expect.stringContaining('cancelled'),
    });
  }
});

test('a suspension leaves paid orders alone', async () => {
  const { owner, buyer, orders, paymentUrl } = await startPaying();
  await onPaymentPage(paymentUrl, 'pay');
  await suspend(owner);
  await owner.call('shipOrder', { params: { id: orders[1]!.id }, body: { trackingNumber: '3S' } });
  expect(await statusesOf(buyer, orders)).toEqual(['paid', 'shipped']);
});

describe('when the server stopped right after the suspension', () => {
  const suspendSilently = ({ storeId }: Owner) =>
    shop.db.update(stores).set({ status: 'suspended' }).where(eq(stores.id, storeId));

  test('a page that was already open pays for the other order, and the rest goes back', async () => {
    const { owner, buyer, orders, paymentUrl } = await startPaying();
    await suspendSilently(owner);
    await onPaymentPage(paymentUrl, 'pay');
    expect(await statusesOf(buyer, orders)).toEqual(['paid', 'cancelled']);
    await shop.expectProviderToKeep(refOf(paymentUrl), 2500);
  });

  test('paying again by card asks only for the other order', async () => {
    const { owner, buyer, orders } = await startPaying();
    await suspendSilently(owner);
    const { paymentUrl } = await buyer.call('payOrder', { params: { id: orders[0]!.id } });
    expect(shop.sandbox.books.payments.get(refOf(paymentUrl))?.amount).toBe(2500);
  });

  test('the wallet pays only for the other order', async () => {
    const { owner, buyer, orders, paymentUrl } = await startPaying();
    await onPaymentPage(paymentUrl, 'fail');
    await suspendSilently(owner);
    await fundWallet(shop, buyer, 9000);
    const body = { paymentMethod: 'app_wallet' } as const;
    await buyer.call('payOrder', { params: { id: orders[0]!.id }, body });
    expect(await statusesOf(buyer, orders)).toEqual(['paid', 'cancelled']);
    expect(await balanceOf(buyer)).toBe(6500);
  });
});

test('a payment that races the suspension is kept for exactly the orders that stand', async () => {
  const rounds = await Promise.all(Array.from({ length: 6 }, startPaying));
  await Promise.all(
    rounds.map(async ({ owner, buyer, goods, orders, paymentUrl }) => {
      await Promise.all([onPaymentPage(paymentUrl, 'pay'), suspend(owner)]);
      const [kept, raced] = await statusesOf(buyer, orders);
      const stands = raced === 'paid';
      expect([kept, raced]).toEqual(['paid', stands ? 'paid' : 'cancelled']);
      expect(await shop.stockOf(goods)).toEqual([2, stands ? 1 : 3]);
      await shop.expectProviderToKeep(refOf(paymentUrl), stands ? 4698 : 2500);
    }),
  );
});
