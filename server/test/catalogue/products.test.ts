import { expect, test } from 'vitest';
import { transact } from '../../src/core/transaction';
import { reserveStock } from '../../src/modules/catalogue/stock';
import { firstCategoryId, sendOffer } from '../support/offers';
import { signUp, signUpOwner } from '../support/people';
import { uploadPhoto } from '../support/photos';
import { addProduct } from '../support/products';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const [owner, shopper] = [await signUpOwner(server), await signUp(server)];
const body = {
  title: 'Blue phone',
  categoryId: await firstCategoryId(owner, 'product'),
  priceCents: 2500,
  stock: 3,
};

const photoStatus = async (key: string) =>
  (await server.visitor.request('readPhoto', { params: { key } })).status;

test('a product is stored as typed, and anyone can read it', async () => {
  const title = "<b>50%</b> o'clock 📷";
  const { id } = await addProduct(owner, { title: ` ${title} ` });
  expect(await server.visitor.call('readProduct', { params: { id } })).toMatchObject({
    title,
    currency: 'EUR',
    active: true,
    store: { id: owner.storeId, status: 'verified' },
  });
});

test.each([
  { title: '   ' },
  { priceCents: 99 },
  { stock: -1 },
  { stock: 1.5 },
  { stock: 1_000_001 },
  { categoryId: await firstCategoryId(owner, 'offer') },
])('%j is refused at its field', async (wrong) => {
  const { status, fields = {} } = await owner.attempt('createProduct', {
    body: { ...body, ...wrong },
  });
  expect([status, Object.keys(fields)]).toEqual([422, Object.keys(wrong)]);
});

test('only someone with a store adds products', async () => {
  expect(await shopper.attempt('createProduct', { body })).toMatchObject({ status: 403 });
});

test('a retry adds one product', async () => {
  const request = { body, headers: { 'idempotency-key': 'once' } };
  const first = await owner.call('createProduct', request);
  expect(await owner.call('createProduct', request)).toEqual(first);
});

test("a hidden product and an unverified store's are their owner's alone", async () => {
  const newcomer = await signUpOwner(server, { status: 'pending' });
  for (const [seller, active] of [
    [owner, false],
    [newcomer, true],
  ] as const) {
    const { id } = await addProduct(seller, { active });
    const params = { id, productId: id };
    expect(await shopper.attempt('readProduct', { params })).toMatchObject({ status: 404 });
    expect(await shopper.attempt('saveToWishlist', { params })).toMatchObject({ status: 404 });
    expect(await seller.call('readProduct', { params })).toMatchObject({ active });
    expect((await seller.call('listOwnProducts')).items[0]).toMatchObject({ id });
  }
});

test('photos are public in the order given, and go when an edit drops them', async () => {
  const keys = [await uploadPhoto(owner), await uploadPhoto(owner), await uploadPhoto(owner)];
  const { id } = await addProduct(owner, { imageKeys: keys.slice(0, 2) });
  expect(await Promise.all(keys.map(photoStatus))).toEqual([200, 200, 404]);

  const imageKeys = [keys[2]!, keys[0]!];
  await owner.call('editProduct', { params: { id }, body: { imageKeys } });
  const edited = await owner.call('editProduct', { params: { id }, body: { priceCents: 900 } });
  expect(edited).toMatchObject({ imageKeys, cover: { key: keys[2] }, priceCents: 900 });
  expect(await Promise.all(keys.map(photoStatus))).toEqual([200, 404, 200]);
});

test("an offer's photo cannot become a product's", async () => {
  const { imageKeys } = await sendOffer(owner, (await signUpOwner(server)).storeId);
  const refusal = await owner.attempt('createProduct', { body: { ...body, imageKeys } });
  expect(refusal).toMatchObject({ status: 422, code: 'media.otherAudience' });
  expect(await photoStatus(imageKeys[0]!)).toBe(404);
});

test('an edit never brings back what was sold meanwhile', async () => {
  const { id } = await addProduct(owner, { stock: 3 });
  const params = { id };
  await transact(server.context, (tx) => reserveStock(tx, [{ productId: id, quantity: 2 }]));

  expect(await owner.call('editProduct', { params, body: { title: 'Red phone' } })).toMatchObject({
    stock: 1,
  });
  expect(await owner.attempt('editProduct', { params, body: { stock: 5 } })).toMatchObject({
    status: 422,
  });
  expect(
    await owner.attempt('editProduct', { params, body: { stock: 5, expectedStock: 3 } }),
  ).toMatchObject({ status: 409, fields: { stock: expect.stringContaining('is now 1') } });
  expect(
    await owner.call('editProduct', { params, body: { stock: 5, expectedStock: 1 } }),
  ).toMatchObject({ stock: 5 });
});

test('the wishlist pages, holds a product once, and keeps a hidden one for its return', async () => {
  const ids: string[] = [];
  for (let count = 0; count < 22; count++) {
    const { id } = await addProduct(owner, body);
    await shopper.call('saveToWishlist', { params: { productId: id } });
    ids.push(id);
  }
  async function saved() {
    const first = await shopper.call('listWishlist');
    const query = { cursor: first.nextCursor ?? undefined };
    const second = query.cursor ? (await shopper.call('listWishlist', { query })).items : [];
    return [...first.items, ...second].map(({ product }) => product.id).sort();
  }
  const [twice, hidden, removed] = ids as [string, string, string];
  await shopper.call('saveToWishlist', { params: { productId: twice } });
  expect(await saved()).toEqual([...ids].sort());

  const params = { id: twice };
  expect(await shopper.call('readProduct', { params })).toMatchObject({ wishlisted: true });
  expect(await owner.call('readProduct', { params })).toMatchObject({ wishlisted: false });

  await shopper.call('removeFromWishlist', { params: { productId: removed } });
  await owner.call('editProduct', { params: { id: hidden }, body: { active: false } });
  expect(await saved()).toEqual([twice, ...ids.slice(3)].sort());
  await owner.call('editProduct', { params: { id: hidden }, body: { active: true } });
  expect(await saved()).toContain(hidden);
});
