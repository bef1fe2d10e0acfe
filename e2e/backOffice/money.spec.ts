import { button, inSheet } from '../offers/buttons';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { uploadPhoto } from '../support/people';
import { addProduct } from '../support/products';
import { decide, goToSection, laptop, search, signInAtDesk } from './desk';

test('only an admin signs in, and an adjustment whose answer is lost counts once', async ({
  people,
  open,
}) => {
  const [person, admin] = await Promise.all([people.shopper(), people.admin()]);
  const desk = await open('/admin/people', { ...laptop, colorScheme: 'dark' });
  await signInAtDesk(desk, person);
  await expect(desk.getByText('This account isn’t an administrator’s.')).toBeVisible();
  await expectAccessible(desk);
  await signInAtDesk(desk, admin);

  await search(desk, person.email);
  await desk.getByRole('link', { name: person.email }).click();
  await button(desk, 'Add money').click();
  await desk.getByLabel('Amount in euros').fill('1.234');
  await inSheet(desk, 'Add money').click();
  await expect(desk.getByText('That can be read two ways.')).toBeVisible();
  await desk.getByLabel('Amount in euros').fill('€ 1.234,50');
  await inSheet(desk, 'Add money').click();
  await expect(desk.getByLabel('Reason')).toHaveAccessibleDescription(/Fill this in/);
  await expectAccessible(desk);

  await desk.getByLabel('Reason').fill('Transfer of 4 January');
  await desk.route('**/adjustments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await inSheet(desk, 'Add money').click();
  await expect(desk.getByText('The server didn’t answer.')).toBeVisible();
  await inSheet(desk, 'Add money').click();
  await expect(desk.getByRole('row', { name: /Transfer of 4 January €1,234.50/ })).toHaveCount(1);

  await button(desk, 'Take money out').click();
  await desk.getByLabel('Amount in euros').fill('2000');
  await desk.getByLabel('Reason').fill('Cashing out');
  await inSheet(desk, 'Take money out').click();
  await expect(desk.getByText('Insufficient balance')).toBeVisible();
  await desk.getByLabel('Amount in euros').fill('234.50');
  await inSheet(desk, 'Take money out').click();
  await expect(desk.getByText('€1,000.00', { exact: true })).toBeVisible();
  expect(await person.api.readAccount()).toMatchObject({ walletBalanceCents: 100_000 });

  await goToSection(desk, 'Admin actions');
  // Other journeys add actions meanwhile, which may push these off the first page.
  await expect(async () => {
    if (await button(desk, 'Show more').isVisible()) await button(desk, 'Show more').click();
    expect(await desk.getByRole('row', { name: person.email }).count()).toBe(2);
  }).toPass();

  await button(desk, 'Sign out').click();
  await expect(button(desk, 'Sign in')).toBeVisible();
  await desk.reload();
  await expect(button(desk, 'Sign in')).toBeVisible();
});

test('an admin winds up the order and the repair of a silent store', async ({ people, open }) => {
  const [buyer, owner] = await Promise.all([people.shopper({ walletCents: 5000 }), people.owner()]);
  const { id: productId } = await addProduct(owner, { priceCents: 5000 });
  await buyer.api.setCartQuantity({ params: { productId }, body: { quantity: 1 } });
  const address = await buyer.api.addAddress({
    body: { name: 'Mila', line1: 'Dam 1', postalCode: '1012 AB', city: 'Amsterdam', country: 'NL' },
  });
  const { orders } = await buyer.api.checkOut({
    body: { addressId: address.id, paymentMethod: 'app_wallet', expectedTotalCents: 5000 },
  });
  const { id, number } = orders[0]!;
  await owner.api.shipOrder({ params: { id }, body: { trackingNumber: '3S123' } });
  const categories = await buyer.api.listCategories({ query: { kind: 'repair' } });
  await buyer.api.requestRepair({
    body: {
      storeId: owner.store.id,
      categoryId: categories.items[0]!.id,
      brand: 'Fairphone',
      model: '4',
      issue: 'Cracked screen',
      serviceType: 'visit_shop',
      imageKeys: [await uploadPhoto(buyer)],
    },
  });

  const desk = await open('/admin/orders', laptop);
  await signInAtDesk(desk, await people.admin());
  await search(desk, buyer.email);
  await expectAccessible(desk);
  await desk.getByRole('link', { name: number }).click();
  await decide(desk, 'Mark delivered', 'Mark delivered', 'The carrier confirms it');
  await decide(desk, 'Refund', 'Refund €50.00', 'It arrived broken');
  await expect(desk.getByText('Refunded', { exact: true })).toBeVisible();
  await expectAccessible(desk);
  expect(await buyer.api.readAccount()).toMatchObject({
    walletBalanceCents: 5000,
    loyaltyPoints: 0,
  });

  await goToSection(desk, 'Open repairs');
  await search(desk, buyer.email);
  await expectAccessible(desk);
  await decide(desk, 'Close', 'Close repair', 'The store has closed down');
  await expect(desk.getByText('Nobody with that email address has an open repair.')).toBeVisible();
});
