import { checkOut, putInCart } from '../orders/buying';
import { sendOffer } from '../support/people';
import { long } from './support/extremes';
import { blank, expect, goOffline, stop, stopsBeforeData, test } from './support/tour';
import { button, euros, field, t, words } from './support/words';

test('a new account', async ({ people, visit }) => {
  const page = await visit(blank, await people.shopper());
  await stopsBeforeData(page, 'wallet', { path: '/wallet', read: /api\/wallet/ });
  await expect(words(page, 'wallet.empty')).toBeVisible();
  await stop(page, 'wallet-empty');

  await page.goto('/notifications');
  await expect(words(page, 'notifications.none')).toBeVisible();
  await stop(page, 'notifications-empty');

  await page.goto('/nowhere');
  await expect(words(page, 'app.notFound.title')).toBeVisible();
  await stop(page, 'unknown-link');

  await page.goto('/settings/delete');
  await button(page, 'erasure.title').click();
  await expect(words(page, 'erasure.question')).toBeVisible();
  await stop(page, 'deletion-question');
});

test('a busy account', async ({ people, visit }) => {
  const person = await people.shopper({ displayName: long.name, walletCents: long.cents });
  const [owner, admin] = await Promise.all([people.owner(), people.admin()]);
  await admin.api.adjustWallet({
    params: { id: person.user.id },
    body: { amountCents: -12_345, note: long.title },
  });
  await putInCart(person, owner);
  await checkOut(person, 'app_wallet');
  await putInCart(person, owner);
  const [accepted, countered] = [
    await sendOffer(person, owner),
    await sendOffer(person, owner, { title: long.title }),
  ];
  await owner.api.acceptOffer({ params: { id: accepted.id } });
  await owner.api.counterOffer({ params: { id: countered.id }, body: { priceCents: 4000 } });

  const page = await visit('/profile', person);
  await expect(page.getByRole('main').getByText(euros(long.cents - 12_345 - 2500))).toBeVisible();
  await stop(page, 'profile');

  await page.getByRole('button', { name: t('notifications.title') }).click();
  await expect(page.getByText(accepted.title)).toBeVisible();
  await stop(page, 'notifications');
  await button(page, 'app.back').click();

  await button(page, 'wallet.title').click();
  await expect(words(page, 'wallet.reason.order_payment')).toBeVisible();
  await stop(page, 'wallet');
  await button(page, 'app.back').click();

  await button(page, 'settings.title').click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await stop(page, 'settings');

  await page.getByRole('button', { name: t('settings.changeName') }).click();
  await field(page, 'auth.displayName').fill(' ');
  await button(page, 'settings.saveName').click();
  await expect(words(page, 'fields.required')).toBeVisible();
  await stop(page, 'settings-name');
  await button(page, 'app.close').click();

  await button(page, 'erasure.title').click();
  await expect(words(page, 'erasure.blockedBy.openOrder')).toBeVisible();
  await stop(page, 'deletion-blocked');
  await button(page, 'app.back').click();

  await button(page, 'settings.changePassword').click();
  await field(page, 'accounts.newPassword').fill('short');
  await page.keyboard.press('Enter');
  await expect(words(page, 'fields.required')).toBeVisible();
  await stop(page, 'change-password');
  await button(page, 'app.back').click();

  await goOffline(page);
  await stop(page, 'settings-offline');
});

test('support', async ({ people, visit }) => {
  const [person, admin] = await Promise.all([people.shopper(), people.admin()]);
  const page = await visit('/support', person);
  await expect(words(page, 'support.empty')).toBeVisible();
  await stop(page, 'support-empty');

  await button(page, 'support.write').click();
  await field(page, 'support.subject').fill(long.title);
  await button(page, 'support.send').click();
  await expect(words(page, 'fields.required')).toBeVisible();
  await stop(page, 'ticket-new');
  await field(page, 'support.message').fill(long.text);
  await button(page, 'support.send').click();
  await expect(words(page, 'support.status.open')).toBeVisible();

  const params = { id: (await person.api.listTickets({ query: {} })).items[0]!.id };
  await admin.api.answerTicket({ params, body: { body: 'Wir kümmern uns darum.' } });
  await expect(words(page, 'support.status.answered')).toBeVisible();
  await stop(page, 'ticket');
  await admin.api.closeTicket({ params });
  await expect(words(page, 'support.isClosed')).toBeVisible();
  await stop(page, 'ticket-closed');

  await button(page, 'app.back').click();
  await expect(page.getByRole('button', { name: long.title })).toContainText(
    t('support.status.closed'),
  );
  await stop(page, 'support');
});
