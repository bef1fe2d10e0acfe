import type { Page } from '@playwright/test';
import { expect, test } from '../support/journey';
import { sendOffer } from '../support/people';

test('signing out offline leaves no token, and ends the session once online', async ({
  people,
  open,
}) => {
  const person = await people.shopper();
  const page = await open('/profile', { as: person });
  const signOut = page.getByRole('button', { name: 'Sign out' });
  await expect(signOut).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline').filter({ visible: true })).toBeVisible();
  await signOut.click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('signOut.');
  expect(await stored()).not.toContain(person.token);
  await person.api.readAccount();

  await page.context().setOffline(false);
  await expect.poll(stored).not.toContain('signOut.');
  await expect(person.api.readAccount()).rejects.toMatchObject({ status: 401 });
});

/** Adds photos of these sizes to those that the browser keeps, and gives the names of all. */
function keptPhotos(page: Page, sizes: number[] = []) {
  return page.evaluate(async (sizes) => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('private-images'));
    const images = database.transaction('images', 'readwrite').objectStore('images');
    sizes.forEach((size, place) => images.put(new Blob([new Uint8Array(size)]), `old ${place}`));
    return (await result(images.getAllKeys())).map(String);
  }, sizes);
}

for (const { limit, sizes, left } of [
  { limit: '500 photos', sizes: Array<number>(520).fill(1), left: 500 },
  { limit: '50 MB', sizes: [26_000_000, 26_000_000], left: 3 },
]) {
  test(`past ${limit}, the oldest private photos make way`, async ({ people, open }) => {
    const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
    const { title } = await sendOffer(sender, owner);
    const page = await open('/offers', { as: sender });
    await expect(page.locator('img[src^="blob:"][src]').last()).toBeVisible();
    await expect.poll(() => keptPhotos(page)).toHaveLength(1);
    await keptPhotos(page, sizes);

    await page.getByRole('button', { name: title }).click();
    const byAge = async () => {
      const names = await keptPhotos(page);
      return { all: names.length, fresh: names.filter((name) => !name.startsWith('old')).length };
    };
    await expect.poll(byAge).toEqual({ all: left, fresh: 2 });
  });
}
