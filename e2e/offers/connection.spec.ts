import type { Page, WebSocketRoute } from '@playwright/test';
import { expect, test } from '../support/journey';
import { sendOffer } from '../support/people';
import { button, confirmMove } from './buttons';

/** Reloads the page with a socket that the journey can cut and restore, while HTTP still works. */
async function controlSocket(page: Page) {
  let isUp = true;
  let current: WebSocketRoute | undefined;
  await page.routeWebSocket('**/api/socket', async (socket) => {
    if (!isUp) return socket.close();
    socket.connectToServer();
    current = socket;
  });
  await page.reload();
  await expect.poll(() => current).toBeDefined();
  return {
    async cut() {
      isUp = false;
      await current!.close();
    },
    restore: () => (isUp = true),
  };
}

test('a counter made while the sender’s socket was down arrives when it is back', async ({
  people,
  open,
}) => {
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { id } = await sendOffer(sender, owner);
  const page = await open(`/offers/${id}`, { as: sender });
  const socket = await controlSocket(page);
  await expect(button(page, 'Withdraw offer')).toBeVisible();

  await socket.cut();
  await owner.api.counterOffer({ params: { id }, body: { priceCents: 4000 } });
  socket.restore();
  await expect(button(page, 'Accept €40.00')).toBeVisible();
});

test('the loser of a race is shown what happened', async ({ people, open }) => {
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { id } = await sendOffer(sender, owner);
  const page = await open(`/offers/${id}`, { as: owner });
  const socket = await controlSocket(page);
  await socket.cut();
  await page.route('**/accept', async (request) => {
    await sender.api.withdrawOffer({ params: { id } });
    await request.continue();
  });

  await confirmMove(page, 'Accept €60.00');
  await expect(page.getByText('This has changed in the meantime').first()).toBeVisible();
  await expect(page.getByText('The offer from Mila Janssen was withdrawn.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('offline, an offer shows with its photo and without its moves', async ({ people, open }) => {
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { id, title } = await sendOffer(sender, owner);
  const page = await open('/offers', { as: sender });
  const photo = page
    .getByRole('button', { name: 'Enlarge photo' })
    .locator('img[src^="blob:"]')
    .last();
  const photoWidth = () => photo.evaluate((image: HTMLImageElement) => image.naturalWidth);
  await button(page, title).click();
  await expect.poll(photoWidth).toBe(640);
  await button(page, /^Back$/).click();

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline').filter({ visible: true })).toBeVisible();
  await button(page, title).click();
  await expect.poll(photoWidth).toBe(640);
  await expect(button(page, 'Withdraw offer')).toBeDisabled();
  await expect(page.getByText('This needs a connection.')).toBeVisible();

  await owner.api.counterOffer({ params: { id }, body: { priceCents: 4000 } });
  await page.context().setOffline(false);
  await expect(button(page, 'Accept €40.00')).toBeEnabled();
});

test('an ended session returns to Sign in, and the next person finds nothing', async ({
  people,
  open,
}) => {
  const [sender, owner, next] = await Promise.all([
    people.shopper(),
    people.owner(),
    people.shopper(),
  ]);
  const { id, title } = await sendOffer(sender, owner);
  const page = await open(`/offers/${id}`, { as: sender });
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(stored).toContain(title);

  await sender.api.signOut();
  await page.getByRole('textbox', { name: 'Email' }).fill(next.email);
  await page.getByLabel('Password', { exact: true }).fill(next.password);
  await button(page, /^Sign in$/).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeHidden();
  await page.goto(`/offers/${id}`);
  await expect(page.getByText('Not found')).toBeVisible();
  expect(await stored()).not.toContain(title);
});
