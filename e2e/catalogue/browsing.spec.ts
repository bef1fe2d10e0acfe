import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/journey';
import { uniqueWord, uploadPhoto } from '../support/people';
import { addProduct } from '../support/products';

test('a shopper searches from Home, filters, sorts, pages and clears', async ({ people, open }) => {
  const word = `w${uniqueWord()}`;
  const [german, irish] = [await people.owner(), await people.owner({ country: 'IE' })];
  await addProduct(irish, { title: `Lamp ${word}`, priceCents: 99_900 });
  for (let euros = 11; euros <= 34; euros++) {
    await addProduct(german, { title: `Téléphone ${euros} ${word}`, priceCents: euros * 100 });
  }
  const page = await open('/', { as: await people.shopper() });
  const results = page.getByRole('link', { name: word });
  const choose = async (filter: string, option: string) => {
    await page.getByRole('button', { name: filter, exact: true }).click();
    await page.getByRole('radio', { name: option }).click();
  };

  await expect(page.getByRole('button', { name: 'Add to cart' }).first()).toBeVisible();
  await expect(page.getByRole('link', { name: 'Phones', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.keyboard.type(`TELEPH ${word}`);
  await expect(page.getByRole('dialog').getByRole('button', { name: word })).toHaveCount(4);
  await page.keyboard.press('Enter');

  const field = page.getByRole('main').getByRole('searchbox', { name: 'Search products' });
  await field.fill(word);
  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 1500);
    await expect(results.filter({ hasText: 'Lamp' })).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });

  await choose('Sort', 'Lowest price first');
  await expect(results.filter({ hasText: '€11.00' })).toBeInViewport();
  await page.getByRole('button', { name: 'Price', exact: true }).click();
  await page.getByLabel('Minimum').fill('32,50');
  await page.getByLabel('Maximum').fill('5');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('This is below the minimum.')).toBeVisible();
  await page.getByLabel('Maximum').fill('');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(results).toHaveCount(3);
  await choose('Country', 'Ireland');
  await expect(results).toHaveText([/Lamp/]);

  await choose('Category', 'Bikes');
  await expect(page.getByText('No products found')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(field).toHaveValue('');
  await choose('Category', 'Bikes');
  await page.getByRole('button', { name: 'Add to cart' }).first().click();
  await expect(page.getByText('Added to your cart')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Domstad city bike' })).toBeVisible();
});

async function swipeLeft(page: Page, row: Locator, distance: number) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 10 - distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('the wishlist fills by the heart, shows offline and empties by a swipe', async ({
  people,
  open,
}) => {
  const [shopper, owner] = [await people.shopper(), await people.owner()];
  const { id, title } = await addProduct(owner, { imageKeys: [await uploadPhoto(owner)] });
  const page = await open(`/products/${id}`, { as: shopper });
  const row = page.getByRole('button', { name: new RegExp(`^${title}`) });
  const back = page.getByRole('button', { name: 'Back' });
  const saved = async () => (await shopper.api.listWishlist({ query: {} })).items.length;

  await page.getByRole('checkbox', { name: 'Save to wishlist' }).click();
  await expect.poll(saved).toBe(1);
  await back.click();
  await expect(page.getByRole('button', { name: 'Add to cart' }).first()).toBeVisible();
  await page.getByRole('button', { name: 'Wishlist', exact: true }).click();
  await expect(row).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'You’re offline' })).toBeVisible();
  await row.click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  const heart = page.getByRole('checkbox', { name: 'Save to wishlist' });
  await heart.click();
  await expect(page.getByText('This needs a connection')).toHaveCount(2);
  await expect(heart).toBeChecked();
  await back.click();
  await back.click();
  await expect(page.getByRole('button', { name: 'Add to cart' }).first()).toBeDisabled();
  await page.getByRole('button', { name: 'Wishlist', exact: true }).click();
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: `Remove ${title}` })).toBeEnabled();

  await swipeLeft(page, row, 40);
  await expect(row).toBeVisible();
  await swipeLeft(page, row, 200);
  await expect(page.getByText('Save products you like')).toBeVisible();
  await expect.poll(saved).toBe(0);
});
