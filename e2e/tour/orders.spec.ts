import { checkOut, putInCart, saveAddress } from '../orders/buying';
import { longTitle, stopAt, stopInSheet, twoSides } from './support/deals';
import { expect, stop, stopsBeforeData, test } from './support/tour';
import { button, t, words } from './support/words';

test('checkout, and an order on both sides', async ({ people, visit }) => {
  const [[buyer, owner], other] = await Promise.all([twoSides(people, 20_000), people.owner()]);
  const phone = await visit('/orders', buyer);
  await expect(words(phone, 'orders.empty')).toBeVisible();
  await stop(phone, 'orders-empty');
  await stopsBeforeData(phone, 'checkout', { path: '/checkout', read: /api\/payment-methods/ });
  await expect(words(phone, 'cart.empty')).toBeVisible();
  await stop(phone, 'checkout-empty');

  await putInCart(buyer, owner, { title: longTitle, priceCents: 123_450 });
  await putInCart(buyer, other);
  const total = { total: 126_440 };
  await phone.reload();
  await button(phone, 'checkout.pay', total).click();
  await expect(words(phone, 'addresses.required')).toBeVisible();
  await stop(phone, 'checkout-no-address');
  await button(phone, 'addresses.add').click();
  await button(phone, 'addresses.save').click();
  await expect(phone.getByRole('dialog').getByRole('alert').first()).toBeVisible();
  await stop(phone, 'checkout-address');
  await saveAddress(buyer);
  await phone.reload();
  await expect(phone.getByRole('radio', { name: 'Damrak' })).toBeChecked();
  await stop(phone, 'checkout');

  await button(phone, 'checkout.pay', total).click();
  await button(phone, 'sandbox.fail').click();
  await stopAt(phone, 'orders.status.pending_payment', 'order-payment-failed');
  await stopInSheet(phone, 'order-pay-again', 'orders.payAgain');

  await putInCart(buyer, owner, { title: longTitle });
  await putInCart(buyer, owner);
  const params = { id: (await checkOut(buyer, 'app_wallet')).id };
  await stopsBeforeData(phone, 'order', { path: `/orders/${params.id}`, read: /api\/orders\// });
  await stopAt(phone, 'orders.status.paid', 'order-paid');
  await stopInSheet(phone, 'order-cancel', 'orders.cancel.label');
  const shop = await visit('/my-store/orders', owner);
  await expect(words(shop, 'orders.status.paid')).toBeVisible();
  await stop(shop, 'store-orders');
  await shop.getByRole('button', { name: t('orders.status.paid') }).click();
  await stopAt(shop, 'orders.status.paid', 'order-paid-store');
  await stopInSheet(shop, 'order-ship', 'orders.ship');

  await owner.api.shipOrder({ params, body: { trackingNumber: '00340434161094042557' } });
  await stopAt(shop, 'orders.status.shipped', 'order-shipped-store');
  await owner.api.deliverOrder({ params });
  await stopAt(phone, 'orders.status.delivered', 'order-delivered');
  await putInCart(buyer, owner);
  const { id } = await checkOut(buyer, 'app_wallet');
  await buyer.api.cancelOrder({ params: { id } });
  await phone.goto(`/orders/${id}`);
  await stopAt(phone, 'orders.status.refunded', 'order-refunded');
  await phone.goto('/orders');
  await expect(words(phone, 'orders.status.refunded')).toBeVisible();
  await stop(phone, 'orders');
});
