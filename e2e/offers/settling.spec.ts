import { expect, test as journey } from '../support/journey';
import { sendOffer } from '../support/people';
import type { Page } from '@playwright/test';
import { button, confirmMove, inSheet } from './buttons';

/** An offer accepted at €60, open on the sender's phone and in the shop. */
const test = journey.extend<{ deal: { phone: Page; shop: Page } }>({
  async deal({ people, open }, use) {
    const [sender, owner] = await Promise.all([
      people.shopper(),
      people.owner({ walletCents: 10_000 }),
    ]);
    const { id } = await sendOffer(sender, owner);
    await owner.api.acceptOffer({ params: { id } });
    await use({
      phone: await open(`/offers/${id}`, { as: sender }),
      shop: await open(`/offers/${id}`, { as: owner }),
    });
  },
});

test('the store pays into the wallet, once the sender has allowed it', async ({
  deal: { phone, shop },
}) => {
  await expect(
    shop.getByText('The seller hasn’t allowed payment into their wallet.'),
  ).toBeVisible();
  await expect(button(shop, 'Pay €60.00 from wallet')).toBeHidden();
  await expect(phone.getByText('Wallet money is for spending in this app.')).toBeVisible();
  await phone.getByRole('switch', { name: 'Allow payment into my wallet' }).click();

  await confirmMove(shop, 'Pay €60.00 from wallet');
  await expect(phone.getByText('paid €60.00 into your wallet.')).toBeVisible();
  await expect(button(shop, 'Call the deal off')).toBeHidden();

  await shop.goto('/profile');
  await expect(shop.getByText('€40.00')).toBeVisible();
  await phone.goto('/wallet');
  await expect(phone.getByText('+€60.00')).toBeVisible();
});

test('a payment in person is shown as the store’s own statement', async ({
  deal: { phone, shop },
}) => {
  await confirmMove(shop, 'Paid €60.00 in person');
  await expect(phone.getByText('says it paid you €60.00 in person.')).toBeVisible();
  await expect(button(phone, 'Send to another store')).toBeHidden();
  await phone.goto('/profile');
  await expect(phone.getByText('€0.00')).toBeVisible();
});

test('the sender calls the deal off, with a reason', async ({ deal: { phone, shop } }) => {
  await confirmMove(phone, 'Call the deal off');
  await expect(phone.getByText('Say why the deal is off.')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Why is the deal off?' }).fill('I am keeping it.');
  await inSheet(phone, 'Call the deal off').click();

  await expect(button(phone, 'Send to another store')).toBeVisible();
  await expect(shop.getByText('The deal was called off. Nothing is owed.')).toBeVisible();
  await expect(shop.getByText('I am keeping it.')).toBeVisible();
});
