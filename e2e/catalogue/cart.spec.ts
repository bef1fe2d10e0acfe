import { expect, test } from '../support/journey';
import { uploadPhoto } from '../support/people';
import { addProduct } from '../support/products';

test('acceptance check 2: adding 4 of a product with stock 3 is capped at 3, with a notice', async ({
  people,
  open,
}) => {
  const owner = await people.owner({ shippingCents: 495 });
  const imageKeys = [await uploadPhoto(owner, 1), await uploadPhoto(owner, 2)];
  const { id, title } = await addProduct(owner, { stock: 3, imageKeys, description: 'As new.' });
  const page = await open(`/products/${id}`, { as: await people.shopper() });
  const notice = page.getByRole('alert').filter({ hasText: 'Only 3 in stock' });
  const quantity = page.getByRole('group', { name: `Quantity of ${title}` });

  await expect(page.getByRole('img', { name: 'Verified store' })).toBeVisible();
  await page.getByRole('button', { name: 'One more' }).click({ clickCount: 3 });
  await expect(quantity).toContainText('4');
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(notice).toHaveText(/Only 3 in stock, so your cart holds 3\./);

  await page.getByRole('button', { name: 'Go to cart' }).click();
  await expect(page.getByText('€79.95')).toBeVisible();
  await expect(quantity).toContainText('3');
  await page.getByRole('button', { name: 'One more' }).click();
  await expect(notice).toBeVisible();
  await expect(quantity).toContainText('3');
});

test('the cart groups by store, undoes a failed change and flags what is gone', async ({
  people,
  open,
}) => {
  const shopper = await people.shopper({ language: 'de' });
  const [first, second] = [await people.owner({ shippingCents: 500 }), await people.owner()];
  const phone = await addProduct(first, { priceCents: 120_000, stock: 9 });
  const cable = await addProduct(second, { imageKeys: [await uploadPhoto(second)] });
  for (const { id } of [phone, cable]) {
    await shopper.api.setCartQuantity({ params: { productId: id }, body: { quantity: 1 } });
  }
  const page = await open('/cart', { as: shopper });
  const more = page.getByRole('group', { name: phone.title }).getByLabel('Eins mehr');
  await expect(page.getByRole('heading', { name: second.store.name })).toBeVisible();
  await expect(page.getByText('1.230,00 €')).toBeVisible();

  await more.click({ clickCount: 2 });
  await expect(page.getByText('3.630,00 €')).toBeVisible();
  await expect.poll(async () => (await shopper.api.readCart()).totalCents).toBe(363_000);

  // Reads fail too, so only the app itself can put the quantity back.
  let fail = () => {};
  const failure = new Promise<void>((resolve) => (fail = resolve));
  await page.route('**/api/cart/*', (route) => failure.then(() => route.abort()));
  await page.route('**/api/cart', (route) => route.abort());
  await more.click();
  await expect(page.getByText('4.830,00 €')).toBeVisible();
  fail();
  await expect(page.getByText('3.630,00 €')).toBeVisible();
  await page.unrouteAll();

  const admin = await people.admin();
  await admin.api.suspendStore({ params: { id: second.store.id }, body: { note: 'Under review' } });
  await page.reload();
  await expect(page.getByText('Nicht verfügbar')).toBeVisible();
  await expect(page.getByText('3.605,00 €')).toBeVisible();

  for (const { title } of [cable, phone]) {
    await page.getByRole('button', { name: `${title} entfernen` }).click();
  }
  await expect(page.getByText('Ihr Warenkorb ist leer')).toBeVisible();
});
