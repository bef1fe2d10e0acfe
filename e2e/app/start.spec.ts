import type { Page } from '@playwright/test';
import { expect, test } from '../support/journey';
import { sendOffer, uniqueWord, type Person } from '../support/people';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });

async function signIn(page: Page, { email, password }: Pick<Person, 'email' | 'password'>) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

test('the return key leads through signing up, and the first error takes the focus', async ({
  open,
}) => {
  const page = await open('/');
  await button(page, 'New here? Sign up').click();
  await button(page, 'Create account').click();
  await expect(field(page, 'Name')).toBeFocused();

  for (const typed of ['Mila Janssen', ` ${uniqueWord()}@Example.COM `, 'a long password']) {
    await page.keyboard.type(typed);
    await page.keyboard.press('Enter');
  }
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('€0.00')).toBeVisible();
});

test('a link survives signing in and a reload, and Back leads to the tabs', async ({
  people,
  open,
}) => {
  const sender = await people.shopper();
  const offer = await sendOffer(sender, await people.owner());
  const page = await open(`/offers/${offer.id}`);
  await signIn(page, { ...sender, password: 'not the password' });
  await expect(page.getByText('The email or the password is wrong.')).toBeVisible();
  await signIn(page, sender);
  await expect(title(page, offer.title)).toBeVisible();

  await page.reload();
  await expect(title(page, offer.title)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a link that was followed once is not followed for the next person', async ({
  people,
  open,
}) => {
  const page = await open('/wallet');
  await signIn(page, await people.shopper());
  await expect(title(page, 'Wallet')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await signIn(page, await people.shopper());
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('the language is the device’s, then the account’s', async ({ people, open }) => {
  const { email, password } = await people.shopper({ language: 'nl' });
  const page = await open('/', { language: 'de', colorScheme: 'dark' });
  await expect(title(page, 'Anmelden')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  await field(page, 'E-Mail').fill(email);
  await field(page, 'Passwort').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Profiel' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');
});

test('offline, signing in waits and says why', async ({ open }) => {
  const page = await open('/');
  await expect(button(page, 'Sign in')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Sign in')).toBeEnabled();
});

test('a wrong link says so', async ({ people, open }) => {
  const page = await open('/offers/cut-off', { as: await people.shopper() });
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  await page.goto('/nowhere');
  await button(page, 'Go to the start').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a list pages to its end', async ({ people, open }) => {
  const [person, admin] = [await people.shopper(), await people.admin()];
  for (let number = 1; number <= 45; number++) {
    const body = { amountCents: 100, note: `Top-up ${number}.` };
    await admin.api.adjustWallet({ params: { id: person.user.id }, body });
  }
  const page = await open('/wallet', { as: person });
  await page.getByText('Top-up 45.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Top-up 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
