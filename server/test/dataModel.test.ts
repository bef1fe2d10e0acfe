import { expect, test } from 'vitest';
import { firstCategoryId, sendOffer } from './support/offers';
import { placeOrder, someAddress } from './support/orders';
import { signUp, signUpOwner } from './support/people';
import { uploadPhoto } from './support/photos';
import { addProduct, putInCart } from './support/products';
import { startTestServer } from './support/server';

const server = await startTestServer();

test('a store names its owner, and an account its own devices only', async () => {
  const [owner, other] = [await signUpOwner(server), await signUp(server)];
  await owner.call('registerPushDevice', { body: { platform: 'ios', token: 'owners-phone' } });

  expect(await owner.call('readOwnStore')).toMatchObject({ ownerId: owner.id });
  expect(await owner.call('readAccount')).toMatchObject({
    pushTokens: ['owners-phone'],
    deletionRequestedAt: null,
  });
  expect((await other.call('readAccount')).pushTokens).toEqual([]);
});

test("a person's records say whose they are", async () => {
  const [buyer, owner] = [await signUp(server), await signUpOwner(server)];
  const order = await placeOrder(server, buyer, owner);
  const { id: productId } = await addProduct(owner);
  const cart = await putInCart(buyer, productId);
  await buyer.call('saveToWishlist', { params: { productId } });
  await buyer.call('openTicket', { body: { subject: 'A question', body: 'Where is it?' } });

  expect(order.lines).toMatchObject([{ orderId: order.id }]);
  expect(cart.groups[0]?.lines).toMatchObject([{ userId: buyer.id }]);
  for (const list of [
    'listAddresses',
    'listWishlist',
    'listTickets',
    'listNotifications',
    'listWalletTransactions',
  ] as const) {
    expect((await buyer.call(list)).items[0], list).toMatchObject({ userId: buyer.id });
  }
});

test('lists of deals carry what each side wrote', async () => {
  const [person, owner] = [await signUp(server), await signUpOwner(server)];
  await placeOrder(server, person, owner);
  const { id } = await sendOffer(person, owner.storeId, { description: 'Boxed' });
  await owner.call('declineOffer', { params: { id }, body: { note: 'We have too many' } });
  await person.call('requestRepair', {
    body: {
      storeId: owner.storeId,
      categoryId: await firstCategoryId(person, 'repair'),
      imageKeys: [await uploadPhoto(person)],
      brand: 'Fairphone',
      model: '5',
      issue: 'No sound',
      serviceType: 'visit_shop',
    },
  });

  expect((await person.call('listOffers')).items).toMatchObject([
    { description: 'Boxed', storeNote: 'We have too many' },
  ]);
  expect((await person.call('listRepairs')).items).toMatchObject([
    { issue: 'No sound', pickupAddressId: null },
  ]);
  expect((await person.call('listOrders')).items).toMatchObject([{ addressSnapshot: someAddress }]);
});

test('a price in another currency is refused, not taken for euros', async () => {
  const owner = await signUpOwner(server);
  const product = await addProduct(owner, { currency: 'EUR' });
  const params = { id: product.id };
  const refusal = { status: 422, fields: { currency: expect.any(String) } };

  const body = { ...product, currency: 'CHF', expectedStock: product.stock };
  expect(await owner.attempt('createProduct', { body })).toMatchObject(refusal);
  expect(await owner.attempt('editProduct', { params, body })).toMatchObject(refusal);
  expect(
    await owner.call('editProduct', { params, body: { priceCents: 900, currency: 'EUR' } }),
  ).toMatchObject({ priceCents: 900, currency: 'EUR' });
});
