import { setTimeout } from 'node:timers/promises';
import { addressesPerAccount } from '@marketplace/contract/addresses';
import { idempotencyHeader } from '@marketplace/contract/route';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { products } from '../../src/db/schema/catalogue';
import { stores } from '../../src/db/schema/stores';
import { onPostgres } from '../support/database';
import { checkOut, checkoutBody, onPaymentPage, someAddress } from '../support/orders';
import { fundWallet, signUp, signUpOwner, type Person } from '../support/people';
import { addProduct, putInCart } from '../support/products';
import { balanceOf, eventually, openShop, refOf, statusesOf } from './shop';

const shop = await openShop();

describe('addresses', () => {
  test.each([
    ['1012 AB', '1012 AB'],
    [' 1012ab ', '1012 AB'],
    ['B-1000', 'B-1000'],
    ['01067', '01067'],
    ['sw1a\u00a0 1aa', 'SW1A 1AA'],
    ['101', '101'],
  ])('the postal code %j is kept as %j', async (typed, postalCode) => {
    const saved = await shop.owners[0].call('addAddress', {
      body: { ...someAddress, postalCode: typed },
    });
    expect(saved).toMatchObject({ postalCode, line2: null });
  });

  test.each(['', 'Köln', '1', '1012 AB Amsterdam'])('%j is no postal code', async (postalCode) => {
    const answer = await shop.owners[0].attempt('addAddress', {
      body: { ...someAddress, postalCode },
    });
    expect(answer).toMatchObject({ status: 422, fields: { postalCode: expect.any(String) } });
  });

  test('an order keeps its copy of a removed address, and the list has a limit', async () => {
    const { buyer, orders } = await shop.checkOutBoth();
    const [used] = (await buyer.call('listAddresses')).items;
    await buyer.call('removeAddress', { params: { id: used!.id } });
    const order = await buyer.call('readOrder', { params: { id: orders[0]!.id } });
    expect(order.addressSnapshot).toMatchObject(someAddress);

    const attempts = await Promise.all(
      Array.from({ length: addressesPerAccount + 5 }, () =>
        buyer.attempt('addAddress', { body: someAddress }),
      ),
    );
    expect(attempts.flatMap(({ code }) => code ?? [])).toEqual(Array(5).fill('addresses.tooMany'));
  });
});

test('one card payment pays for one order per store', async () => {
  const { buyer, goods, orders, paymentUrl } = await shop.checkOutBoth();
  expect(orders).toMatchObject([
    { status: 'pending_payment', totalCents: 2500, payment: { state: 'open', dueCents: 5188 } },
    {
      subtotalCents: 2198,
      shippingCents: 490,
      totalCents: 2688,
      siblings: [{ id: orders[0]!.id }],
    },
  ]);
  expect(await shop.stockOf(goods)).toEqual([2, 1]);
  expect((await buyer.call('readCart')).groups).toEqual([]);

  const back = await onPaymentPage(paymentUrl, 'pay');
  expect(back.headers.get('location')).toBe(
    `${shop.url}/orders/${orders[0]!.id}?payment_id=${refOf(paymentUrl)}&status=succeeded`,
  );
  expect(await statusesOf(buyer, orders)).toEqual(['paid', 'paid']);
  await shop.expectProviderToKeep(refOf(paymentUrl), 5188);
  const seen = await shop.owners[0].call('readOrder', { params: { id: orders[0]!.id } });
  expect(seen).toMatchObject({ role: 'store', siblings: [] });
});

test('a phone is sent back to the app, from a page for the chosen method', async () => {
  const { buyer } = await shop.fillCart();
  const body = { ...(await checkoutBody(buyer, 'external_wallet')), returnTo: 'phone' as const };
  const { orders, paymentUrl } = await buyer.call('checkOut', { body });
  expect(shop.sandbox.books.payments.get(refOf(paymentUrl))).toMatchObject({
    return_url: `europeanmarketplace://orders/${orders[0]!.id}`,
    allowed_payment_method_types: ['paypal'],
  });
});

test('the wallet pays in full or not at all', async () => {
  const { buyer, goods } = await shop.fillCart();
  await fundWallet(shop, buyer, 5187);
  const body = await checkoutBody(buyer, 'app_wallet');
  expect(await buyer.attempt('checkOut', { body })).toMatchObject({
    status: 409,
    message: 'Insufficient balance',
  });
  expect([await balanceOf(buyer), await shop.stockOf(goods)]).toEqual([5187, [3, 3]]);

  await fundWallet(shop, buyer, 1);
  const { orders, paymentUrl } = await buyer.call('checkOut', { body });
  expect([orders.map(({ status }) => status), paymentUrl]).toEqual([['paid', 'paid'], undefined]);
  expect(await balanceOf(buyer)).toBe(0);
});

describe('a refused checkout keeps the cart and the stock', () => {
  type Spoil = (secondProductId: string, body: object) => Promise<object>;
  const edit =
    (changes: Partial<typeof products.$inferInsert>): Spoil =>
    async (id, body) => {
      await shop.db.update(products).set(changes).where(eq(products.id, id));
      return body;
    };
  const othersAddress: Spoil = async (_, body) => ({
    ...body,
    addressId: (await shop.owners[1].call('addAddress', { body: someAddress })).id,
  });

  test.each<[string, Spoil, number, string]>([
    ['a changed price', edit({ priceCents: 1100 }), 409, 'The total is now €51.90'],
    ['too little stock', edit({ stock: 1 }), 409, 'Only 1 left'],
    ['a product that sold out', edit({ stock: 0 }), 409, 'The total is now €25.00'],
    ["another person's address", othersAddress, 422, 'Address required'],
    ['a fourth method', async (_, body) => ({ ...body, paymentMethod: 'cash' }), 422, 'Choose one'],
  ])('%s', async (_, spoil, status, message) => {
    const { buyer, goods } = await shop.fillCart();
    const body = await spoil(goods[1].id, await checkoutBody(buyer, 'card'));
    const state = () => Promise.all([buyer.call('readCart'), shop.stockOf(goods)]);
    const before = await state();
    const answer = await buyer.attempt('checkOut', { body });
    expect([answer.status, Object.values(answer.fields!)]).toEqual([
      status,
      [expect.stringContaining(message)],
    ]);
    expect(await state()).toEqual(before);
    expect((await buyer.call('listOrders')).items).toEqual([]);
  });
});

test("a suspended store's lines stay in the cart, unbought", async () => {
  const { buyer } = await shop.fillCart();
  const suspended = await signUpOwner(shop, { shippingCents: 500 });
  await putInCart(buyer, (await addProduct(suspended)).id);
  await shop.db.update(stores).set({ status: 'suspended' }).where(eq(stores.id, suspended.storeId));
  expect((await checkOut(buyer, 'card')).orders.map((order) => order.totalCents)).toEqual([
    2500, 2688,
  ]);
  expect((await buyer.call('readCart')).groups).toMatchObject([{ lines: [{ unavailable: true }] }]);
});

test('a method that is not set up is neither offered nor taken', async () => {
  const methods = vi.spyOn(shop.sandbox.provider, 'methods', 'get').mockReturnValue(['card']);
  onTestFinished(() => methods.mockRestore());
  const { buyer } = await shop.fillCart();
  expect((await buyer.call('listPaymentMethods')).methods).toEqual(['card', 'app_wallet']);
  const body = await checkoutBody(buyer, 'external_wallet');
  expect((await buyer.attempt('checkOut', { body })).status).toBe(422);
});

test('a double tap makes one checkout and one payment, whose page both taps get', async () => {
  const { buyer, goods } = await shop.fillCart();
  const request = {
    body: await checkoutBody(buyer, 'card'),
    headers: { [idempotencyHeader]: 'tap' },
  };
  const paymentsBefore = shop.sandbox.books.payments.size;
  const { provider } = shop.sandbox;
  const { create } = provider;
  // The second tap arrives while the provider's answer to the first is on its way.
  vi.spyOn(provider, 'create').mockImplementationOnce(async (payment) =>
    setTimeout(300, await create(payment)),
  );
  const taps = await Promise.all([
    buyer.call('checkOut', request),
    buyer.call('checkOut', request),
  ]);
  const retry = await buyer.call('checkOut', request);
  expect(new Set([...taps, retry].flatMap(({ orders }) => orders.map(({ id }) => id))).size).toBe(
    2,
  );
  expect(retry.paymentUrl).toBeDefined();
  expect(taps.map(({ paymentUrl }) => paymentUrl)).toEqual([retry.paymentUrl, retry.paymentUrl]);
  expect(shop.sandbox.books.payments.size).toBe(paymentsBefore + 1);
  expect(await shop.stockOf(goods)).toEqual([2, 1]);
});

test("cancelling one store's order leaves the other's alone", async () => {
  const { buyer, goods, orders, paymentUrl } = await shop.checkOutBoth();
  await onPaymentPage(paymentUrl, 'pay');
  await shop.owners[1].call('cancelOrder', { params: { id: orders[1]!.id } });
  await eventually(async () =>
    expect(await statusesOf(buyer, orders)).toEqual(['paid', 'refunded']),
  );
  await shop.expectProviderToKeep(refOf(paymentUrl), 2500);
  expect([await shop.stockOf(goods), await balanceOf(buyer)]).toEqual([[2, 3], 0]);
});

describe.runIf(onPostgres)('races', () => {
  async function readyBuyers(count: number, cartOf: (n: number) => string[]) {
    const buyers = [];
    for (let n = 0; n < count; n++) {
      const buyer = await signUp(shop);
      await fundWallet(shop, buyer, 10_000);
      for (const productId of cartOf(n)) await putInCart(buyer, productId);
      buyers.push({ buyer, body: await checkoutBody(buyer, 'app_wallet') });
    }
    return buyers;
  }
  const statuses = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();
  const total = (amounts: number[]) => amounts.reduce((sum, amount) => sum + amount, 0);

  test('50 buyers and 3 units give 3 orders, and nobody else is charged', async () => {
    const product = await addProduct(shop.owners[0], { stock: 3, priceCents: 2500 });
    const buyers = await readyBuyers(50, () => [product.id]);
    const answers = await Promise.all(
      buyers.map(({ buyer, body }) => buyer.attempt('checkOut', { body })),
    );
    expect(statuses(answers)).toEqual([...Array(3).fill(201), ...Array(47).fill(409)]);
    expect(await shop.stockOf([product])).toEqual([0]);
    expect(total(await Promise.all(buyers.map(({ buyer }) => balanceOf(buyer))))).toBe(
      500_000 - 7500,
    );
  });

  test('parallel wallet payments never overdraw', async () => {
    const buyer = await signUp(shop);
    await fundWallet(shop, buyer, 6000);
    const { id: productId } = await addProduct(shop.owners[0], { stock: 50, priceCents: 2500 });
    const unpaid = [];
    for (let n = 0; n < 6; n++) {
      await putInCart(buyer, productId);
      unpaid.push(...(await checkOut(buyer, 'card')).orders);
    }
    await putInCart(buyer, productId);
    const body = await checkoutBody(buyer, 'app_wallet');
    const answers = await Promise.all(
      unpaid.flatMap(({ id }) => [
        buyer.attempt('checkOut', { body }),
        buyer.attempt('payOrder', { params: { id }, body: { paymentMethod: 'app_wallet' } }),
      ]),
    );
    expect(statuses(answers).slice(2)).toEqual(Array(10).fill(409));
    expect((await buyer.call('listOrders', { query: { status: 'paid' } })).items).toHaveLength(2);
    expect(await balanceOf(buyer)).toBe(1000);
  });

  test('opposite carts, and cancellations among them, never deadlock', async () => {
    const goods = [];
    for (const owner of [...shop.owners, ...shop.owners])
      goods.push(await addProduct(owner, { stock: 100, priceCents: 500 }));
    const ids = goods.map(({ id }) => id);
    const cartOf = (n: number) => (n % 2 ? ids : ids.toReversed());
    const buyers = await readyBuyers(12, cartOf);

    async function buyTwiceAndCancel(buyer: Person, body: (typeof buyers)[0]['body'], n: number) {
      const { orders } = await buyer.call('checkOut', { body });
      for (const id of cartOf(n + 1)) await putInCart(buyer, id);
      await Promise.all([
        buyer.call('checkOut', { body }),
        ...orders.map(({ id }) => buyer.call('cancelOrder', { params: { id } })),
      ]);
    }
    await Promise.all(buyers.map(({ buyer, body }, n) => buyTwiceAndCancel(buyer, body, n)));
    expect(await shop.stockOf(goods)).toEqual([88, 88, 88, 88]);
  });

  test('the store ships while the buyer cancels, and one of them wins', async () => {
    const { id: productId } = await addProduct(shop.owners[0], { stock: 50 });
    for (const { buyer, body } of await readyBuyers(8, () => [productId])) {
      const params = { id: (await buyer.call('checkOut', { body })).orders[0]!.id };
      const [ship, cancel] = await Promise.all([
        shop.owners[0].attempt('shipOrder', { params, body: { trackingNumber: '1' } }),
        buyer.attempt('cancelOrder', { params }),
      ]);
      expect(statuses([ship, cancel])).toEqual([200, 409]);
      expect(await balanceOf(buyer)).toBe(cancel.status === 200 ? 10_000 : 7500);
    }
  });
});
