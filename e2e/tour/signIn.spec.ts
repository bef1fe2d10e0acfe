import { resetLinkMinutes } from '@marketplace/contract/accounts';
import { mailedLink } from '../support/mail';
import { expect, goOffline, stop, test } from './support/tour';
import { button, field, t, words } from './support/words';

test('signing in and signing up', async ({ visit }) => {
  const page = await visit('/');
  const provider = button(page, 'accounts.external.continueWith', { name: 'Demo ID' });
  await expect(provider).toBeVisible();
  await stop(page, 'sign-in');

  await provider.click();
  await expect(page.getByRole('heading', { name: 'Demo ID' })).toBeVisible();
  await stop(page, 'demo-provider');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await field(page, 'auth.email').fill('nobody@example.com');
  await field(page, 'auth.password').fill('a wrong password');
  await button(page, 'auth.signIn').click();
  await expect(words(page, 'accounts.wrongCredentials')).toBeVisible();
  await stop(page, 'sign-in-refused');

  await button(page, 'auth.toSignUp').click();
  await button(page, 'auth.createAccount').click();
  await expect(words(page, 'fields.email')).toBeVisible();
  await goOffline(page);
  await stop(page, 'sign-up-errors-offline');
});

test('a forgotten password', async ({ people, visit }) => {
  const { email } = await people.shopper();
  const page = await visit('/forgot-password');
  await button(page, 'accounts.forgot.send').click();
  await expect(words(page, 'fields.email')).toBeVisible();
  await stop(page, 'forgot-password');

  await field(page, 'auth.email').fill(email);
  await button(page, 'accounts.forgot.send').click();
  await expect(
    words(page, 'accounts.forgot.sentHint', { email, minutes: resetLinkMinutes }),
  ).toBeVisible();
  await stop(page, 'forgot-password-sent');

  const link = await mailedLink(email);
  await page.goto(link);
  await field(page, 'accounts.newPassword').fill('a new long password');
  await stop(page, 'reset-password');
  await button(page, 'accounts.reset.save').click();
  await expect(words(page, 'accounts.passwordChanged')).toBeVisible();
  await stop(page, 'reset-password-done');

  await page.goto(link);
  await field(page, 'accounts.newPassword').fill('yet another password');
  await button(page, 'accounts.reset.save').click();
  await expect(page.getByRole('heading', { name: t('accounts.reset.dead') })).toBeVisible();
  await stop(page, 'reset-password-dead');
  await button(page, 'app.back').click();
  await expect(button(page, 'auth.signIn')).toBeVisible();
});
