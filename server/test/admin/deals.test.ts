import { expect, test } from 'vitest';
import { refunds } from '../../src/db/schema/orders';
import { refundFailures } from '../../src/modules/orders/refunds';
import { balanceOf, eventually, openShop, statusesOf } from '../orders/shop';
import { firstCategoryId } from '../support/offers';
import { onPaymentPage, placeOrder } from '../support/orders';
import { signUp, signUpAdmin, signUpOwner } from '../support/people';
import { uploadPhoto } from '../support/photos';
import { openSocket } from '../support/socket';

const shop = await openShop();
const admin = await signUpAdmin(shop);
const [owner] = shop.owners;
const body = { note: 'The store is silent' };

async function paidOrder() {
  const buyer = await signUp(shop);
  const order = await placeOrder(shop, buyer, owner);
  const params = { id: order.id };
  const ship = () => owner.call('shipOrder', { params, body: { trackingNumber: '3S123' } });
  return { buyer, order, params, ship };
}

test('an order is found by its number or buyer, and refunded once with its points', async () => {
  const { buyer, order, params, ship } = await paidOrder();
  for (const q of [order.number, buyer.email.toUpperCase()]) {
    expect((await admin.call('findOrders', { query: { q } })).items).toMatchObject([params]);
  }
  await ship();
  await owner.call('deliverOrder', { params });
  expect(await admin.attempt('refundOrder', { params })).toMatchObject({ status: 422 });

  const answers = await Promise.all(
    [1, 2].map(() => admin.attempt('refundOrder', { params, body })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await buyer.call('readAccount')).toMatchObject({
    walletBalanceCents: order.totalCents,
    loyaltyPoints: 0,
  });
  const { items } = await admin.call('listAdminActions');
  expect(items.filter(({ recordId }) => recordId === order.id)).toMatchObject([
    { kind: 'refund_order', amountCents: order.totalCents, ...body },
  ]);
});

test('no refund goes into the wallet of a deleted account', async () => {
  const { buyer, params, ship } = await paidOrder();
  await ship();
  await owner.call('deliverOrder', { params });
  await buyer.call('deleteAccount');

  expect(await admin.attempt('refundOrder', { params, body })).toMatchObject({
    status: 409,
    code: 'orders.walletClosed',
  });
  expect(await admin.call('readAnyOrder', { params })).toMatchObject({
    status: 'delivered',
    refundPending: false,
  });
});

test('closing refunds an order that was never shipped', async () => {
  const { buyer, order, params } = await paidOrder();
  const action = await admin.call('closeOrder', { params, body });
  expect(action).toMatchObject({ kind: 'close_order', amountCents: order.totalCents });
  expect(await statusesOf(buyer, [order])).toEqual(['refunded']);
  expect(await balanceOf(buyer)).toBe(order.totalCents);
});

test('closing delivers a shipped order, unless the admin meant to cancel it', async () => {
  const { buyer, order, params, ship } = await paidOrder();
  await ship();
  const stale = { params, body: { ...body, status: 'paid' } };
  expect(await admin.attempt('closeOrder', stale)).toMatchObject({ code: expect.any(String) });
  expect(await statusesOf(buyer, [order])).toEqual(['shipped']);

  expect(await admin.call('closeOrder', { params, body })).toMatchObject({ amountCents: null });
  expect(await statusesOf(buyer, [order])).toEqual(['delivered']);
});

test('a stuck refund is listed until a retry brings the money back', async () => {
  const { buyer, orders, paymentUrl } = await shop.checkOutBoth();
  await onPaymentPage(paymentUrl, 'pay');
  await eventually(async () => expect(await statusesOf(buyer, orders)).toEqual(['paid', 'paid']));
  shop.sandbox.behaviour.refundStatus = 'failed';
  await buyer.call('cancelOrder', { params: { id: orders[0]!.id } });
  await eventually(async () =>
    expect(await shop.db.select().from(refunds)).toMatchObject([{ failures: 1 }]),
  );
  await shop.db.update(refunds).set({ failures: refundFailures.givenUp });
  const stuck = async () => (await admin.call('listFailingRefunds')).items;
  const [refund] = await stuck();
  expect(refund).toMatchObject({ orderId: orders[0]!.id, amountCents: 2500 });

  shop.sandbox.behaviour.refundStatus = 'succeeded';
  await admin.call('retryRefund', { params: { id: refund!.id } });
  await eventually(async () => expect(await stuck()).toEqual([]));
  expect(await statusesOf(buyer, orders)).toEqual(['refunded', 'paid']);
});

test("a silent store's repair is closed as the admin's move", async () => {
  const [requester, silent] = [await signUp(shop), await signUpOwner(shop)];
  const { id } = await requester.call('requestRepair', {
    body: {
      storeId: silent.storeId,
      categoryId: await firstCategoryId(requester, 'repair'),
      brand: 'Fairphone',
      model: '4',
      issue: 'A private matter',
      serviceType: 'visit_shop',
      imageKeys: [await uploadPhoto(requester)],
    },
  });
  const params = { id };
  const socket = await openSocket(shop, requester);
  await admin.call('suspendStore', { params: { id: silent.storeId } });
  await socket.receives({ type: 'record.changed', kind: 'repair', id });

  const open = () => admin.call('listOpenRepairs', { query: { q: requester.email } });
  expect((await open()).items).toMatchObject([params]);
  expect(JSON.stringify(await open())).not.toContain('A private matter');

  await admin.call('closeRepair', { params, body });
  expect((await open()).items).toEqual([]);
  const { status, timeline } = await requester.call('readRepair', { params });
  expect([status, timeline.at(-1)]).toMatchObject(['cancelled', { by: 'admin', ...body }]);
});
