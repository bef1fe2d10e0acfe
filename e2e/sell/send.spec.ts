import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/journey';
import { sendOffer, uniqueWord } from '../support/people';
import { drawnPhotos } from '../support/photos';
import {
  addPhotos,
  arrivedOffer,
  chooseStore,
  expectUploaded,
  fillDetails,
  sendButton,
  tiles,
  watchWrites,
} from './sellForm';

test('acceptance check 6: an offer without photos is not sent', async ({ people, open }) => {
  const sender = await people.shopper();
  const page = await open('/sell', { as: sender });
  const writes = watchWrites(page);
  await fillDetails(page, await people.owner(), 'Fairphone 5');
  await sendButton(page).click();

  await expect(page.getByText('Add at least one photo.')).toBeInViewport();
  await expect(page.getByLabel('Title')).toHaveValue('Fairphone 5');
  expect(writes).toEqual([]);
  expect((await sender.api.listOffers()).items).toEqual([]);

  await addPhotos(page, await drawnPhotos(1));
  await expect(page.getByText('Add at least one photo.')).toBeHidden();
});

test('a new person sells a phone, and the store sees it arrive @package', async ({
  people,
  open,
}) => {
  const owner = await people.owner();
  const inbox = await open('/my-store/offers', { as: owner });
  const title = `<b>Fairphone</b> 100% 📱 ${uniqueWord()}`;
  const email = `${uniqueWord()}@example.com`;

  const page = await open('/sign-up');
  await page.getByLabel('Name').fill('Mila');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('tab', { name: 'Sell' }).click();
  await addPhotos(page, await drawnPhotos(3));
  await fillDetails(page, owner, title);
  await expect(page.getByText('Show the screen switched on')).toBeVisible();
  await expectUploaded(page, 3);

  const writes = watchWrites(page);
  await sendButton(page).dblclick();
  const sender = await people.signIn(email, 'a long password');
  const offer = await arrivedOffer(page, sender);
  expect(offer).toMatchObject({ title, askingPriceCents: 6000, storeId: owner.store.id });
  expect(offer.photos).toHaveLength(3);
  expect(writes).toHaveLength(1);
  await expect(inbox.getByText(title)).toBeVisible();

  await page.goBack();
  await expect(page.getByLabel('Title')).toHaveValue('');
  await expect(tiles(page)).toHaveCount(0);
});

test('prices are read as people type them', async ({ people, open }) => {
  const sender = await people.shopper();
  const page = await open('/sell', { as: sender });
  const price = page.getByLabel('Asking price');
  await addPhotos(page, await drawnPhotos(1));
  await fillDetails(page, await people.owner(), '   ');
  await sendButton(page).click();
  await expect(page.getByText('Fill this in.')).toBeInViewport();
  await page.getByLabel('Title').fill('Fairphone 5');

  const understood = {
    '40.00': ['40', '40,00', '40.00', '€ 40', '40 €', '40,-'],
    '2.55': ['2,55'],
    '1,234.50': ['1 234,50', '1.234,50', '1,234.50', '€1,234.50'],
    '1,234.00': ['1,234'],
  };
  for (const [shown, spellings] of Object.entries(understood)) {
    for (const typed of spellings) {
      await price.fill(typed);
      await price.blur();
      await expect(price).toHaveValue(shown);
    }
  }
  for (const typed of ['0,99', '1000000,01', '-5', 'abc']) {
    await price.fill(typed);
    await expect(page.getByText('Enter an amount from €1.00 to €1,000,000.00.')).toBeVisible();
    await price.fill('1.234');
    await expect(page.getByText('Write 1234 for whole euros, or 1.23 for')).toBeVisible();
  }

  await price.fill('1.234,50');
  await sendButton(page).click();
  expect((await arrivedOffer(page, sender)).askingPriceCents).toBe(123_450);
});

test('a declined offer goes to another store, with its photos', async ({ people, open }) => {
  const sender = await people.shopper();
  const [first, second] = [await people.owner(), await people.owner()];
  const declined = await sendOffer(sender, first, { description: 'With its box.' });
  await first.api.declineOffer({ params: { id: declined.id } });

  const page = await open('/sell', { as: sender });
  await page.getByLabel('Title').fill('Half a thought');
  await page.goto(`/sell?from=${declined.id}`);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByLabel('Title')).toHaveValue('Half a thought');

  await page.goto(`/offers/${declined.id}`);
  await page.getByRole('button', { name: /another store/ }).click();
  await page.getByRole('button', { name: 'Replace draft' }).click();
  await expect(page.getByLabel('Title')).toHaveValue(declined.title);
  await page.reload();
  await expect(page.getByLabel('Asking price')).toHaveValue('60.00');

  const writes = watchWrites(page);
  await chooseStore(page, second.store.name);
  await sendButton(page).click();
  const { title, description, imageKeys } = declined;
  const offer = await arrivedOffer(page, sender);
  expect(offer).toMatchObject({ title, description, imageKeys, storeId: second.store.id });
  expect(writes).toHaveLength(1);
});

test('a store that stops taking offers costs only the choice of store', async ({
  people,
  open,
}) => {
  const [sender, admin] = [await people.shopper(), await people.admin()];
  const [closing, other] = [await people.owner(), await people.owner()];
  const page = await open('/sell', { as: sender });
  await addPhotos(page, await drawnPhotos(2));
  await fillDetails(page, closing, 'Fairphone 5');
  await admin.api.suspendStore({ params: { id: closing.store.id }, body: {} });

  await sendButton(page).click();
  await expect(page.getByText('This store isn’t taking offers now.')).toBeInViewport();
  await chooseStore(page, other.store.name);
  await expect(page.getByText('This store isn’t taking offers now.')).toBeHidden();
  await sendButton(page).click();
  const offer = await arrivedOffer(page, sender);
  expect(offer).toMatchObject({ title: 'Fairphone 5', storeId: other.store.id });
  expect(offer.photos).toHaveLength(2);
});

test('the picker leads with recent stores, and searches and filters', async ({ people, open }) => {
  const [sender, owner] = [await people.shopper(), await people.owner()];
  await sendOffer(sender, owner);
  const page = await open('/sell', { as: sender });
  await page.getByRole('button', { name: 'Choose a store' }).click();
  const picker = page.getByRole('dialog');
  const rows = picker.getByRole('button', { name: 'Verified store' });
  await expect(picker.getByText('Recently used')).toBeVisible();
  await expect(rows.first()).toContainText(owner.store.name);

  await picker.getByLabel('Search by name or city').fill('KOLN runde');
  await expect(picker.getByText('Recently used')).toBeHidden();
  await expect(rows.filter({ hasText: 'Zweite Runde' })).toContainText(
    /Köln.*Usually replies within 2 h/,
  );
  await picker.getByRole('button', { name: 'All countries' }).click();
  await picker.getByRole('radio', { name: 'France' }).click();
  await expect(picker.getByText('No stores found')).toBeVisible();
  await picker.getByLabel('Search by name or city').clear();
  await expect(rows.first()).toContainText('France');
});

async function tabTo(page: Page, target: Locator): Promise<void> {
  await target.waitFor();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 60 && !(await hasFocus()); presses++) {
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('an offer is sent by keyboard alone', async ({ people, open }) => {
  const [sender, { store }] = [await people.shopper(), await people.owner()];
  const page = await open('/sell', { as: sender });
  const press = async (role: 'button' | 'radio', name: string | RegExp) => {
    await tabTo(page, page.getByRole(role, { name }));
    await page.keyboard.press(role === 'radio' ? 'Space' : 'Enter');
  };
  const type = async (label: string, words: string) => {
    await tabTo(page, page.getByLabel(label));
    await page.keyboard.type(words);
  };

  const chooser = page.waitForEvent('filechooser');
  await press('button', 'Choose photos');
  await (await chooser).setFiles(await drawnPhotos(1));
  await press('radio', 'Phones');
  await type('Title', 'Fairphone 5');
  await press('radio', /^Like new/);
  await type('Asking price', '75');
  await press('button', 'Choose a store');
  await type('Search by name or city', store.name);
  await expect(page.getByRole('button', { name: 'Verified store' })).toHaveCount(1);
  await press('button', store.name);
  await press('button', 'Send offer');

  const offer = await arrivedOffer(page, sender);
  expect(offer).toMatchObject({ condition: 'like_new', askingPriceCents: 7500 });
});
