import type { Page } from '@playwright/test';
import { bubbles, say } from '../support/chat';
import { expect, test } from '../support/journey';
import { sendOffer, uniqueWord } from '../support/people';
import { drawnPhotos } from '../support/photos';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const type = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** Presses a button, then the one of the same name in the sheet that asks first. */
async function confirm(page: Page, name: string) {
  await press(page, name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a new shop joins, is verified, asks for a photo and closes its first deal', async ({
  people,
  open,
}) => {
  test.slow();
  const account = { email: `${uniqueWord()}@example.com`, password: 'a long password' };
  const storeName = `Atelier ${uniqueWord()}`;
  const shop = await open('/sign-up');

  await test.step('the owner signs up and opens a store', async () => {
    await type(shop, 'Name', 'Margot Claes');
    await type(shop, 'Email', account.email);
    await type(shop, 'Password', account.password);
    await press(shop, 'Create account');
    await shop.getByRole('tab', { name: 'Profile' }).click();
    await press(shop, 'My store');
    await press(shop, 'Create store');
    await type(shop, 'Store name', storeName);
    await press(shop, /^Country:/);
    await shop.getByRole('radio', { name: 'Belgium' }).click();
    await type(shop, 'City', 'Gent');
    await press(shop, 'Create store');
    await expect(shop.getByText('Waiting for verification')).toBeVisible();
  });

  await test.step('an admin verifies it in the back office', async () => {
    const { email, password } = await people.admin();
    const office = await open('/admin', { viewport: { width: 1280, height: 800 } });
    await type(office, 'Email', email);
    await office.getByLabel('Password').fill(password);
    await press(office, 'Sign in');
    await office
      .getByRole('row', { name: storeName })
      .getByRole('button', { name: 'Verify' })
      .click();
    await press(office, 'Verify store');
    await expect(shop.getByText('Waiting for verification')).toBeHidden();
    await press(shop, 'Back');
  });

  const sender = await people.shopper();
  const owner = await people.signIn(account.email, account.password);
  const store = await sender.api.readStore({ params: { id: owner.user.storeId! } });
  const offer = await sendOffer(sender, { ...owner, store });
  const phone = await open('/messages', { as: sender });

  await test.step('the shop is told of both, and asks for one more photo', async () => {
    await press(shop, /^Notifications, \d+ unread$/);
    await expect(shop.getByText(`${storeName} is verified.`)).toBeVisible();
    await press(shop, `New offer: ${offer.title} for €60.00`);
    await press(shop, 'Chat');
    await say(shop, 'Could you send one more photo, of the back?');
  });

  await test.step('the sender answers with a photo', async () => {
    await press(phone, /Could you send one more photo/);
    await expect(bubbles(shop).last()).toContainText('Read');
    const chooser = phone.waitForEvent('filechooser');
    await press(phone, 'Add a photo');
    await (await chooser).setFiles(await drawnPhotos(1));
    await expect(phone.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
    await say(phone, 'Here it is.');

    const answer = bubbles(shop).last();
    await expect(answer).toContainText('Here it is.');
    await expect(answer.locator('img[src^="blob:"]').last()).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  });

  await test.step('the shop accepts and pays, and the sender sees it', async () => {
    await press(phone, `Offer: ${offer.title}`);
    await press(shop, 'Back');
    await confirm(shop, 'Accept €60.00');
    await expect(phone.getByText(`bring the item to ${storeName}`)).toBeVisible();
    await confirm(shop, 'Paid €60.00 in person');
    await expect(phone.getByText(`${storeName} says it paid you €60.00 in person.`)).toBeVisible();

    await shop.goto('/my-store/messages');
    await expect(shop.getByRole('button', { name: /Mila Janssen.*Here it is\./ })).toBeVisible();
  });
});
