import type { Page } from '@playwright/test';
import { expect, test } from '../support/journey';
import { sendOffer, uploadPhoto } from '../support/people';
import { button, confirmMove, inSheet } from './buttons';

test('acceptance check 7: the store counters at €40, and the sender sees it and accepts @package', async ({
  people,
  open,
}) => {
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const shop = await open('/my-store/offers', { as: owner });
  await expect(shop.getByText('New offers appear here as they arrive.')).toBeVisible();

  const imageKeys = [await uploadPhoto(sender), await uploadPhoto(sender, 1)];
  const { id, title } = await sendOffer(sender, owner, {
    imageKeys,
    description: '<b>Like</b> new',
  });
  const phone = await open(`/offers/${id}`, { as: sender, colorScheme: 'dark' });
  await expect(phone.getByText(`Waiting for ${owner.store.name}`)).toBeVisible();

  await button(shop, title).click();
  await expect(shop.getByText('<b>Like</b> new')).toBeVisible();
  await button(shop, 'Counter').click();
  await shop.getByLabel('Your price').fill('60');
  await inSheet(shop, 'Counter at €60.00').click();
  await expect(shop.getByText('That is the asking price.')).toBeVisible();
  await shop.getByLabel('Your price').fill('40,-');
  await shop.getByRole('textbox', { name: 'Note' }).fill('The screen is scratched.');
  await inSheet(shop, 'Counter at €40.00').click();

  await expect(phone.getByText(`Your turn: ${owner.store.name} offers €40.00.`)).toBeVisible();
  await expect(phone.getByText('€20.00 less')).toBeVisible();
  await expect(phone.getByText('The screen is scratched.', { exact: true })).toBeVisible();
  await phone.getByRole('heading', { name: 'Details' }).scrollIntoViewIfNeeded();
  await confirmMove(phone, 'Accept €40.00');

  for (const page of [phone, shop]) {
    await expect(page.getByRole('status').getByText('Accepted')).toBeInViewport();
    await expect(page.getByText('Agreed price')).toBeVisible();
  }
  await expect(phone.getByText('Musterstraße 30').first()).toBeVisible();
  expect(await sender.api.readOffer({ params: { id } })).toMatchObject({
    status: 'accepted',
    agreedPriceCents: 4000,
  });
});

test('a shop owner answers forty offers in German, in four taps each at most', async ({
  people,
  open,
}) => {
  test.slow();
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  await owner.api.updateAccount({ body: { language: 'de' } });
  const imageKeys = [await uploadPhoto(sender)];
  const titles = Array.from(
    { length: 40 },
    (_, index) => `Gebrauchtes Mobiltelefon Nr. ${index + 10}`,
  );
  for (const title of titles) await sendOffer(sender, owner, { title, imageKeys });

  const page = await open('/my-store/offers', { as: owner, language: 'de' });
  await expect(page.getByRole('radio', { name: 'Offen 40' })).toBeChecked();
  await button(page, titles[0]!).click();

  for (const [index, title] of titles.entries()) {
    await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
    if (index % 4 === 0) {
      await button(page, /^Gegenangebot$/).click();
      await inSheet(page, '−20 %').click();
      await inSheet(page, '48,00 € bieten').click();
    } else {
      await confirmMove(page, index % 2 ? '60,00 € annehmen' : 'Ablehnen');
    }
    await button(page, index < 39 ? 'Nächstes Angebot' : 'Zurück zu den Angeboten').click();
  }

  for (const name of ['Offen 0', 'Wartet 10', 'Zu zahlen 20', 'Erledigt 10']) {
    await expect(page.getByRole('radio', { name })).toBeVisible();
  }
});

test('an offer is countered and accepted by keyboard alone', async ({ people, open }) => {
  async function press(page: Page, control: ReturnType<typeof button>) {
    await expect(control).toBeVisible();
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < 40 && !(await hasFocus()); tabs++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  }
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { title } = await sendOffer(sender, owner);

  const shop = await open('/my-store/offers', { as: owner });
  await press(shop, button(shop, title));
  await press(shop, button(shop, 'Counter'));
  await press(shop, inSheet(shop, '−10%'));
  await press(shop, inSheet(shop, 'Counter at €54.00'));

  const phone = await open('/offers', { as: sender });
  await expect(button(phone, title)).toContainText('Countered');
  await press(phone, button(phone, title));
  await press(phone, button(phone, 'Enlarge photo 1 of 1'));
  await expect(phone.getByRole('dialog')).toBeVisible();
  await phone.keyboard.press('Escape');
  await press(phone, button(phone, 'Accept €54.00'));
  await press(phone, inSheet(phone, 'Accept €54.00'));
  await expect(phone.getByText('Agreed price')).toBeVisible();
});
