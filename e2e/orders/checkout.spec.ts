import { button, inSheet } from '../offers/buttons';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { putInCart, radio, saveAddress, shown } from './buying';

test('acceptance check 3: with €10 in the wallet and €25 to pay, the wallet is disabled', async ({
  people,
  open,
}) => {
  const [buyer, owner] = await Promise.all([people.shopper({ walletCents: 1000 }), people.owner()]);
  const product = await putInCart(buyer, owner, { priceCents: 2500 });
  await saveAddress(buyer);
  const page = await open('/cart', { as: buyer });
  await button(page, 'Check out').click();

  await expect(radio(page, 'App wallet')).toBeDisabled();
  await expect(radio(page, 'App wallet')).toContainText('Insufficient balance');

  await test.step('a price that changed meanwhile is shown before anything is paid', async () => {
    await owner.api.editProduct({
      params: { id: product.id },
      body: { priceCents: 900 },
    });
    await button(page, 'Pay €25.00').click();
    await expect(page.getByText('The total is now €9.00')).toBeVisible();
    await radio(page, 'App wallet').click();
    await button(page, 'Pay €9.00').click();
    await expect(page.getByText('will ship your order next')).toBeVisible();
    expect((await buyer.api.readAccount()).walletBalanceCents).toBe(100);
  });

  await test.step('cancelling puts the money back at once', async () => {
    await button(page, 'Cancel order').click();
    await inSheet(page, 'Cancel and refund €9.00').click();
    await expect(page.getByText('€9.00 has gone back the way it was paid.')).toBeVisible();
    expect((await buyer.api.readAccount()).walletBalanceCents).toBe(1000);
  });
});

test('acceptance check 4: one card payment for two stores makes two paid orders', async ({
  people,
  open,
}) => {
  const [buyer, first, second] = await Promise.all([
    people.shopper(),
    people.owner(),
    people.owner({ shippingCents: 490 }),
  ]);
  const goods = [
    await putInCart(buyer, first),
    await putInCart(buyer, second, { priceCents: 1099 }),
  ];
  const page = await open('/checkout', { as: buyer });

  await test.step('it needs an address', async () => {
    await button(page, 'Pay €40.89').click();
    await expect(page.getByText('Address required')).toBeVisible();
    await button(page, 'Add address').click();
    await page.getByLabel('Street and number').fill('Downing Street 1');
    await page.keyboard.press('Escape');
    await button(page, 'Add address').click();
    await page.getByLabel('Postal code').fill('London');
    await page.getByLabel('City').fill('London');
    await inSheet(page, 'Save address').click();
    await expect(page.getByText('Enter a postal code such as')).toBeVisible();
    await page.getByLabel('Postal code').fill('sw1a 2aa');
    await inSheet(page, 'Save address').click();
    await expect(radio(page, 'Downing Street 1, SW1A 2AA London')).toBeChecked();
  });

  await button(page, 'Pay €40.89').click();
  await expect(page.getByRole('heading', { name: 'Payment sandbox' })).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Pay$/).click();

  await expect(page.getByText(`${first.store.name} will ship your order next`)).toBeVisible();
  await button(page, second.store.name).click();
  await expect(page.getByText(`${second.store.name} will ship your order next`)).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Orders').click();
  for (const { id, title } of goods) {
    await expect(button(page, title)).toContainText('Paid');
    expect((await buyer.api.readProduct({ params: { id } })).stock).toBe(2);
  }
});

test('a failed payment can be made again, and a slow one is waited for', async ({
  people,
  open,
}) => {
  const [buyer, owner] = await Promise.all([people.shopper(), people.owner()]);
  await Promise.all([putInCart(buyer, owner), saveAddress(buyer)]);
  const page = await open('/checkout', { as: buyer });
  await button(page, 'Pay €25.00').click();
  await button(page, 'Let it fail').click();

  await expect(page.getByText('The payment didn’t go through')).toBeVisible();
  await button(page, 'Pay again').click();
  await radio(page, 'Outside wallet').click();
  await inSheet(page, 'Pay €25.00').click();
  await page.waitForURL(/sandbox/);
  const paymentPage = page.url();
  await button(page, 'Leave it processing').click();
  await expect(page.getByText('Your payment is still being processed')).toBeVisible();

  await page.request.post(paymentPage, { form: { outcome: 'pay' } });
  await expect(page.getByText('will ship your order next')).toBeVisible();
  await expect(page.getByText('Outside wallet')).toBeVisible();
});

test('acceptance check 10: in German, Product and Checkout have German labels and prices', async ({
  people,
  open,
}) => {
  const [buyer, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { id } = await putInCart(buyer, owner, { priceCents: 123_450 });
  await saveAddress(buyer);
  const page = await open('/settings', { as: buyer });
  await radio(page, 'Deutsch').click();
  await expect.poll(async () => (await buyer.api.readAccount()).language).toBe('de');

  await page.goto(`/products/${id}`);
  await expect(shown(page, '3 auf Lager')).toBeVisible();
  await expect(shown(page, /^1\.234,50\s€$/)).toBeVisible();

  await page.goto('/checkout');
  await expect(shown(page, 'Lieferadresse')).toBeVisible();
  await expect(radio(page, 'Karte')).toBeChecked();
  await expect(button(page, /^1\.234,50\s€ bezahlen$/)).toBeVisible();
});
