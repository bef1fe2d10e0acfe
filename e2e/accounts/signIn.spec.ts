import type { Page } from '@playwright/test';
import { expect, test } from '../support/journey';
import { mailedLink } from '../support/mail';
import { uniqueWord } from '../support/people';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function visitProvider(page: Page, email: string) {
  await press(page, 'Continue with Demo ID');
  await expect(page.getByRole('heading', { name: 'Demo ID' })).toBeVisible();
  await page.getByLabel('Email').fill(email);
  await press(page, 'Continue');
}

test('acceptance check 12: an outside account has no "Change password", and back leads to Profile', async ({
  people,
  open,
}) => {
  const page = await open('/');
  await visitProvider(page, (await people.shopper()).email);
  await expect(page.getByRole('alert')).toContainText('Sign in with that password');

  await visitProvider(page, `${uniqueWord()}@example.com`);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
  await expect(page.getByText('Change password')).toHaveCount(0);

  await press(page, 'Back');
  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('Wallet balance')).toBeVisible();

  await press(page, 'Settings');
  await press(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
});

test('a forgotten password is reset by a mailed link, once', async ({ people, open }) => {
  const person = await people.shopper();
  const page = await open('/');
  await press(page, 'Forgot password?');
  await expect(page.getByRole('button', { name: 'Send link' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(person.email);
  await press(page, 'Send link');
  await expect(page.getByText('Check your email')).toBeVisible();
  const link = await mailedLink(person.email);

  // Opened where the old password is still signed in.
  const other = await open(link, { as: person });
  await other.getByLabel('New password').fill('a new long password');
  await press(other, 'Save password');
  await expect(other.getByText('Password changed')).toBeVisible();
  await press(other, 'Sign in');
  await other.getByLabel('Email').fill(person.email);
  await other.getByLabel('Password', { exact: true }).fill('a new long password');
  await press(other, 'Sign in');
  await expect(other.getByRole('tab', { name: 'Profile' })).toBeVisible();

  await page.goto(link);
  await page.getByLabel('New password').fill('yet another password');
  await press(page, 'Save password');
  await press(page, 'Get a new link');
  await expect(page).toHaveURL('/forgot-password');
});
