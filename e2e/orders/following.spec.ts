import { readFile } from 'node:fs/promises';
import { button, confirmMove, inSheet } from '../offers/buttons';
import { sendButton } from '../support/chat';
import { expect, test } from '../support/journey';
import { checkOut, putInCart, shown } from './buying';

test('acceptance check 5: shipping and delivery notify the buyer twice and add points', async ({
  people,
  open,
}) => {
  const [buyer, owner] = await Promise.all([people.shopper({ walletCents: 5000 }), people.owner()]);
  const { title } = await putInCart(buyer, owner, { priceCents: 2599 });
  const { number } = await checkOut(buyer, 'app_wallet');
  const notices = async () => (await buyer.api.listNotifications()).items.length;
  const noticesBefore = await notices();
  const [store, page] = await Promise.all([
    open('/profile', { as: owner }),
    open('/notifications', { as: buyer }),
  ]);

  await button(store, 'My store').click();
  await store.getByRole('tab', { name: 'Orders' }).click();
  await expect(button(store, title)).toBeVisible();
  await button(store, title).click();
  await confirmMove(store, 'Mark as shipped');
  await expect(store.getByText('Fill this in.')).toBeVisible();
  await store.getByLabel('Tracking number').fill('3SABC123');
  await inSheet(store, 'Mark as shipped').click();
  await expect(button(store, 'Mark as delivered')).toBeVisible();
  await confirmMove(store, 'Mark as delivered');

  await expect(page.getByText(`Order ${number} has been shipped`)).toBeVisible();
  await page.getByText(`Order ${number} has been delivered`).click();
  await expect(page.getByText('3SABC123')).toBeVisible();
  await expect(page.getByText('+25')).toBeVisible();
  expect(await notices()).toBe(noticesBefore + 2);
  expect((await buyer.api.readAccount()).loyaltyPoints).toBe(25);

  const [receipt] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download receipt').click(),
  ]);
  expect(receipt.suggestedFilename()).toBe(`Receipt for order ${number}.pdf`);
  expect(await readFile(await receipt.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
});

test('acceptance check 11: offline, a cached order shows with the banner, and chat cannot send', async ({
  people,
  open,
}) => {
  const [buyer, owner] = await Promise.all([people.shopper({ walletCents: 5000 }), people.owner()]);
  const { title } = await putInCart(buyer, owner);
  await checkOut(buyer, 'app_wallet');
  const page = await open('/orders', { as: buyer });
  await button(page, title).click();
  await expect(button(page, 'Cancel order')).toBeEnabled();
  await button(page, /^Back$/).click();
  // The web build fetches its other screens in the background; a phone has them all.
  await expect
    .poll(() =>
      page.evaluate(() =>
        performance
          .getEntriesByType('resource')
          .map(({ name }) => name)
          .join(),
      ),
    )
    .toContain('ConversationAboutScreen');

  await page.context().setOffline(true);
  await button(page, title).click();
  await expect(shown(page, 'You’re offline')).toBeVisible();
  await expect(shown(page, 'Damrak 1')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeDisabled();
  await button(page, /^Chat$/).click();
  await expect(page.getByText('You can send again when you’re back online.')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
});
