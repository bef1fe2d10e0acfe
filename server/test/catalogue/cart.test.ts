import { exceedsStock, linesOf, maxCartLines } from '@marketplace/contract/cart';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { transact } from '../../src/core/transaction';
import { stores } from '../../src/db/schema/stores';
import { reserveStock, returnStock } from '../../src/modules/catalogue/stock';
import { signUp, signUpOwner } from '../support/people';
import { addProduct, putInCart } from '../support/products';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const owner = await signUpOwner(server, { shippingCents: 495 });

const sell = (productId: string, quantity: number) =>
  transact(server.context, (tx) => reserveStock(tx, [{ productId, quantity }]));
const setStatus = (storeId: string, status: 'verified' | 'suspended') =>
  server.db.update(stores).set({ status }).where(eq(stores.id, storeId));
const wanting = (productId: string, quantity = 1) => ({
  params: { productId },
  body: { quantity },
});

test('a cart is grouped by store, and each store charges shipping once', async () => {
  const [shopper, other] = [await signUp(server), await signUpOwner(server)];
  expect(await shopper.call('readCart')).toMatchObject({ groups: [], totalCents: 0 });

  await putInCart(shopper, (await addProduct(owner, { priceCents: 1999 })).id, 2);
  await putInCart(shopper, (await addProduct(other, { priceCents: 500 })).id, 3);
  await putInCart(shopper, (await addProduct(owner, { priceCents: 100 })).id);
  expect(await shopper.call('readCart')).toMatchObject({
    groups: [
      { store: { id: owner.storeId }, subtotalCents: 4098, shippingCents: 495, totalCents: 4593 },
      { store: { id: other.storeId }, subtotalCents: 1500, shippingCents: 0, totalCents: 1500 },
    ],
    subtotalCents: 5598,
    shippingCents: 495,
    totalCents: 6093,
  });
  expect((await other.call('readCart')).groups).toEqual([]);
});

test('a quantity is set, capped at the stock, and removed by zero', async () => {
  const shopper = await signUp(server);
  const { id } = await addProduct(owner, { stock: 3 });
  for (const [asked, held, cappedAt] of [
    [4, [3], 3],
    [3, [3], null],
    [1, [1], null],
    [0, [], null],
  ] as const) {
    const cart = await putInCart(shopper, id, asked);
    expect([linesOf(cart).map(({ quantity }) => quantity), cart.cappedAt]).toEqual([
      held,
      cappedAt,
    ]);
  }
});

test('the largest line is added up exactly', async () => {
  const { id } = await addProduct(owner, { priceCents: 100_000_000, stock: 1000 });
  const { totalCents } = await putInCart(await signUp(server), id, 999);
  expect(totalCents).toBe(99_900_000_495);
});

test('what cannot be bought is refused with its cause', async () => {
  const shopper = await signUp(server);
  const { id } = await addProduct(owner);
  for (const [person, request, status, code] of [
    [owner, wanting(id), 422, 'cart.ownProduct'],
    [shopper, wanting((await addProduct(owner, { stock: 0 })).id), 409, 'cart.soldOut'],
    [shopper, wanting((await addProduct(owner, { active: false })).id), 409, 'cart.notOnSale'],
    [shopper, wanting(crypto.randomUUID()), 404, 'errors.notFound'],
    [shopper, wanting(id, -1), 422, 'errors.invalid'],
    [shopper, wanting(id, 1000), 422, 'errors.invalid'],
  ] as const) {
    expect(await person.attempt('setCartQuantity', request)).toMatchObject({ status, code });
    expect((await person.call('readCart')).groups).toEqual([]);
  }
});

test("a suspended store's lines stay, flagged and outside the total, until it is back", async () => {
  const shopper = await signUp(server);
  const seller = await signUpOwner(server, { shippingCents: 300 });
  await putInCart(shopper, (await addProduct(seller)).id, 2);
  const before = await shopper.call('readCart');

  await setStatus(seller.storeId, 'suspended');
  expect(await shopper.call('readCart')).toMatchObject({
    groups: [{ lines: [{ quantity: 2, unavailable: true }] }],
    totalCents: 0,
  });
  await setStatus(seller.storeId, 'verified');
  expect(await shopper.call('readCart')).toEqual(before);
});

test('a line keeps its quantity while others buy the stock', async () => {
  const shopper = await signUp(server);
  const { id } = await addProduct(owner, { stock: 3 });
  const line = async () => linesOf(await shopper.call('readCart'))[0]!;
  await putInCart(shopper, id, 3);

  expect(await sell(id, 2)).toEqual([]);
  expect(exceedsStock(await line())).toBe(true);
  expect(await sell(id, 2)).toEqual([id]);
  expect(await sell(id, 1)).toEqual([]);
  expect(await line()).toMatchObject({ quantity: 3, stock: 0, unavailable: true });
  expect((await putInCart(shopper, id, 0)).groups).toEqual([]);
});

test('a full cart takes no new line, but its lines still change', async () => {
  const shopper = await signUp(server);
  const { id: spare, categoryId } = await addProduct(owner);
  let last = '';
  for (let count = 0; count < maxCartLines; count++) {
    last = (await addProduct(owner, { categoryId })).id;
    await putInCart(shopper, last);
  }
  expect(await shopper.attempt('setCartQuantity', wanting(spare))).toMatchObject({
    status: 409,
    code: 'cart.full',
  });
  expect(linesOf(await putInCart(shopper, last, 2))).toHaveLength(maxCartLines);
});

test('stock moves in opposite orders and changes of status never deadlock', async () => {
  const seller = await signUpOwner(server);
  const units: { productId: string; quantity: number }[] = [];
  for (let count = 0; count < 6; count++) {
    units.push({ productId: (await addProduct(seller, { stock: 0 })).id, quantity: 1 });
  }
  await Promise.all(
    Array.from({ length: 30 }, (_, turn) =>
      turn % 3 === 0
        ? setStatus(seller.storeId, turn % 2 ? 'verified' : 'suspended')
        : transact(server.context, (tx) => returnStock(tx, turn % 2 ? units : units.toReversed())),
    ),
  );
  const { items } = await seller.call('listOwnProducts');
  expect(items.map(({ stock }) => stock)).toEqual(units.map(() => 20));
});
