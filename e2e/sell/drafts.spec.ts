import { photoLimits } from '@marketplace/contract/media';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/journey';
import type { Person } from '../support/people';
import { drawnPhotos } from '../support/photos';
import {
  addPhotos,
  arrivedOffer,
  expectUploaded,
  fillDetails,
  sendButton,
  tiles,
  uploadsUnderWay,
  watchWrites,
} from './sellForm';

test('a reload in mid-draft loses nothing, not even a photo on its way', async ({
  people,
  open,
}) => {
  const [sender, owner] = [await people.shopper(), await people.owner()];
  const page = await open('/sell', { as: sender });
  const [first, ...others] = await drawnPhotos(3);
  await addPhotos(page, [first!]);
  await expectUploaded(page, 1);
  await page.route('**/api/media', () => undefined);
  await addPhotos(page, others);
  await fillDetails(page, owner, 'Fairphone 5');
  await page.getByLabel('Description').fill('Two lines,\nas typed.');
  await expect(uploadsUnderWay(page)).toHaveCount(2);

  await page.goto('/profile');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const writes = watchWrites(page);
  await page.goto('/sell');
  await expect(page.getByRole('button', { name: owner.store.name })).toBeVisible();
  await sendButton(page).click();
  const offer = await arrivedOffer(page, sender);
  expect(offer).toMatchObject({ title: 'Fairphone 5', description: 'Two lines,\nas typed.' });
  expect(offer.photos).toHaveLength(3);
  expect(writes).toHaveLength(3);
});

test('offline the form waits, and goes on by itself', async ({ people, open }) => {
  const sender = await people.shopper();
  const page = await open('/profile', { as: sender });
  const worker = page.waitForEvent('worker');
  await page.getByRole('tab', { name: 'Sell' }).click();
  await worker;
  await fillDetails(page, await people.owner(), 'Fairphone 5');

  await page.context().setOffline(true);
  await expect(page.getByRole('status').getByText('You’re offline')).toBeVisible();
  await addPhotos(page, await drawnPhotos(2));
  await expect(page.getByText('Your photos will upload when you’re back online.')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();

  await page.context().setOffline(false);
  await expectUploaded(page, 2);
  await sendButton(page).click();
  expect((await arrivedOffer(page, sender)).photos).toHaveLength(2);
});

async function sendAndLoseTheAnswer(page: Page): Promise<void> {
  await page.route(
    '**/api/offers',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await sendButton(page).click();
  await expect(page.getByText('No answer came.')).toBeVisible();
}

test('a lost answer never makes two offers', async ({ people, open }) => {
  const [sender, owner] = [await people.shopper(), await people.owner()];
  const page = await open('/sell', { as: sender });
  const titles = async () => (await sender.api.listOffers()).items.map(({ title }) => title);

  await addPhotos(page, await drawnPhotos(1));
  await fillDetails(page, owner, 'Sent again');
  await sendAndLoseTheAnswer(page);
  await page.reload();
  await sendButton(page).click();
  await arrivedOffer(page, sender);
  expect(await titles()).toEqual(['Sent again']);

  await page.goto('/sell');
  await addPhotos(page, await drawnPhotos(1));
  await fillDetails(page, owner, 'Edited');
  await sendAndLoseTheAnswer(page);
  await page.getByLabel('Asking price').fill('70');
  await sendButton(page).click();
  await page.getByRole('button', { name: 'View what was sent' }).click();
  expect((await arrivedOffer(page, sender)).askingPriceCents).toBe(6000);
  expect(await titles()).toEqual(['Edited', 'Sent again']);
});

test('uploads that the server no longer has are made again', async ({ people, open }) => {
  const sender = await people.shopper();
  const page = await open('/sell', { as: sender });
  await addPhotos(page, await drawnPhotos(2));
  await fillDetails(page, await people.owner(), 'Fairphone 5');
  await expectUploaded(page, 2);

  // A day later both go again, and one of them gets a key that the server does not know.
  await page.clock.setSystemTime(Date.now() + photoLimits.unattachedHours * 3_600_000);
  const unknown = { key: crypto.randomUUID(), width: 1, height: 1, blurhash: '' };
  await page.route('**/api/media', (route) => route.fulfill({ json: unknown }), { times: 1 });
  const writes = watchWrites(page);
  await page.reload();
  await sendButton(page).click();

  expect((await arrivedOffer(page, sender)).photos).toHaveLength(2);
  const paths = writes.map((request) => request.url().split('/').at(-1));
  expect(paths).toEqual(['media', 'media', 'offers', 'media', 'offers']);
});

async function signInAndSell(page: Page, { email, password }: Person): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Sell' }).click();
}

test('a draft outlives its session, and only its owner sees it', async ({ people, open }) => {
  const [sender, other] = [await people.shopper(), await people.shopper()];
  const page = await open('/sell', { as: sender });
  await addPhotos(page, await drawnPhotos(2));
  await fillDetails(page, await people.owner(), 'Fairphone 5');
  await expectUploaded(page, 2);
  await sender.api.signOut();

  await signInAndSell(page, other);
  await expect(page.getByLabel('Title')).toHaveValue('');
  await expect(tiles(page)).toHaveCount(0);
  await page.getByLabel('Title').fill('Another’s');
  await page.getByRole('button', { name: 'Discard draft' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard draft' }).click();
  await expect(page.getByLabel('Title')).toHaveValue('');

  const request = page.waitForRequest((one) => 'authorization' in one.headers());
  await page.reload();
  const headers = { authorization: (await request).headers().authorization! };
  await page.request.post('/api/auth/logout', { headers });

  await signInAndSell(page, sender);
  await expect(page.getByLabel('Title')).toHaveValue('Fairphone 5');
  await sendButton(page).click();
  const offer = await arrivedOffer(page, await people.signIn(sender.email, sender.password));
  expect(offer.photos).toHaveLength(2);
});
