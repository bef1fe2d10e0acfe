import { expect, test } from '../support/journey';
import { uniqueWord } from '../support/people';

test('acceptance check 1: a new account lands on Home, with empty lists and €0.00', async ({
  open,
}) => {
  const page = await open('/');
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();

  async function expectEmpty(link: string, notice: string) {
    await press(link);
    await expect(page.getByText(notice)).toBeVisible();
    await press('Back');
  }

  await press('New here? Sign up');
  await page.getByRole('textbox', { name: 'Name' }).fill('Łukasz Ĳsselmeer');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${uniqueWord()}@Example.COM `);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await press('Create account');
  await expect(page.getByText('Featured')).toBeVisible();

  await expectEmpty('Wishlist', 'Save products you like');
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('€0.00')).toBeVisible();
  await expectEmpty('Orders', 'No orders yet');
  await expectEmpty('Offers', 'No offers yet');
  await expectEmpty('Repairs', 'No repairs yet');
});
