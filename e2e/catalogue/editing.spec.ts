import { expect, test } from '../support/journey';
import { drawnPhotos } from '../support/photos';

test('an owner adds a product and edits it while its stock moves', async ({ people, open }) => {
  const owner = await people.owner();
  const page = await open('/my-store/products', { as: owner });
  const save = page.getByRole('button', { name: 'Save product' });
  const row = page.getByRole('button', { name: 'Fairphone <5>' });
  const stock = page.getByRole('textbox', { name: 'Stock' });
  const stored = async () => (await owner.api.listOwnProducts({ query: {} })).items[0]!;
  async function changeStockElsewhere(to: number) {
    const { id, stock: expectedStock } = await stored();
    await owner.api.editProduct({ params: { id }, body: { stock: to, expectedStock } });
  }

  await page.getByRole('button', { name: 'Add product' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose photos|library/i }).click();
  await (await chooser).setFiles(await drawnPhotos(2));
  await page.getByRole('textbox', { name: 'Title' }).fill('Fairphone <5>');
  await page.getByRole('textbox', { name: 'Price' }).fill('1 234,50');
  await stock.fill('2,5');
  await save.click();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await page.getByRole('radio', { name: 'Phones' }).click();
  await stock.fill('1.000');
  await save.click();
  await expect(row).toContainText('€1,234.50');
  expect(await stored()).toMatchObject({ stock: 1000, imageKeys: { length: 2 } });

  await row.click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await changeStockElsewhere(998);
  await save.click();
  await expect(row).toContainText('Hidden');
  await expect(row).toContainText('998 in stock');

  await row.click();
  await stock.fill('1010');
  await changeStockElsewhere(990);
  await save.click();
  await expect(page.getByText('is now 990')).toBeVisible();
  await save.click();
  await expect(row).toContainText('1010 in stock');
  expect(await stored()).toMatchObject({ active: false, imageKeys: { length: 2 } });
});
