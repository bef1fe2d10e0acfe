import type { Page } from '@playwright/test';
import { addPhotos, chooseStore, tiles, watchWrites } from '../sell/sellForm';
import { expect, test } from '../support/journey';
import type { Owner } from '../support/people';
import { drawnPhotos } from '../support/photos';
import { requestRepair } from '../support/repairs';

async function describeDevice(page: Page, { store }: Owner): Promise<void> {
  await addPhotos(page, await drawnPhotos(2));
  await page.getByRole('radio', { name: 'Phones' }).click();
  await page.getByLabel('Brand').fill('Fairphone');
  await page.getByLabel('Model').fill('5');
  await page.getByLabel('What is wrong?').fill('The screen stays black.');
  await chooseStore(page, store.name);
}

async function makeMove(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 8: a pickup needs an address, and keeps the day that was picked', async ({
  people,
  open,
}) => {
  const requester = await people.shopper();
  const page = await open('/repairs', { as: requester, timezoneId: 'Europe/Amsterdam' });
  await page.clock.setSystemTime(new Date('2099-03-09T00:15:00+01:00'));
  await expect(page.getByText('No repairs yet')).toBeVisible();
  await page.getByRole('button', { name: 'Request a repair' }).click();
  await describeDevice(page, await people.owner());
  await page.getByRole('radio', { name: /^Pickup/ }).click();
  const day = page.getByLabel('Preferred day');
  await expect(day).toHaveValue('2099-03-10');

  const writes = watchWrites(page);
  const send = page.getByRole('button', { name: 'Send request' });
  await send.click();
  await expect(page.getByText('Address required')).toBeInViewport();
  expect(writes.filter((request) => request.url().endsWith('/repairs'))).toEqual([]);
  await day.fill('2099-03-09');
  await expect(page.getByText('Choose tomorrow or a later day.')).toBeVisible();

  await day.fill('2099-03-12');
  const where = { name: 'Mila', line1: 'Dam 1', postalCode: '1012ab', city: 'Amsterdam' };
  await requester.api.addAddress({ body: { ...where, country: 'NL' } });
  await page.reload();
  await expect(page.getByRole('radio', { name: /Dam 1/ })).toBeChecked();
  await expect(tiles(page)).toHaveCount(2);
  await send.click();
  await page.waitForURL(/\/repairs\/[\w-]{36}$/);
  await expect(page.getByText('12 Mar 2099')).toBeVisible();
  await expect(page.getByText('1012 AB Amsterdam')).toBeVisible();
  const { items } = await requester.api.listRepairs();
  expect(items).toMatchObject([{ serviceType: 'pickup', preferredDate: '2099-03-12' }]);
});

test('acceptance check 9: the store sees its quote declined', async ({ people, open }) => {
  const [requester, owner] = [await people.shopper(), await people.owner()];
  const { id } = await requestRepair(requester, owner);
  await owner.api.quoteRepair({ params: { id }, body: { quoteCents: 8900, quoteEtaDays: 2 } });
  const counter = await open('/my-store/repairs', { as: owner });
  const row = counter.getByRole('button', { name: 'Fairphone 5' });
  await expect(row).toContainText('Quoted');

  const page = await open(`/repairs/${id}`, { as: requester, colorScheme: 'dark' });
  await expect(page.getByText('2 days')).toBeVisible();
  await makeMove(page, 'Decline');
  await expect(page.getByText('This repair won’t go ahead.')).toBeVisible();
  await expect(row).toContainText('Declined');
  expect((await owner.api.readRepair({ params: { id } })).status).toBe('declined');
});

test('a repair runs from request to completion, live on both sides', async ({ people, open }) => {
  const [requester, owner] = [await people.shopper(), await people.owner()];
  const counter = await open('/my-store/repairs', { as: owner });
  const page = await open('/', { as: requester });
  await page.getByRole('link', { name: 'Get a repair' }).click();
  await describeDevice(page, owner);
  await page.getByRole('radio', { name: /^Pickup/ }).click();
  await page.getByLabel('Preferred day').fill('2001-01-01');
  await page.getByRole('radio', { name: /^Visit the shop/ }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('will answer with a quote')).toBeVisible();

  await counter.getByRole('button', { name: 'Fairphone 5' }).click();
  await counter.getByRole('button', { name: 'Give a quote' }).click();
  await counter.getByLabel('Repair price').fill('89,-');
  await counter.getByLabel('Days it will take').fill('two');
  await counter.getByRole('button', { name: 'Send quote' }).click();
  await expect(counter.getByText('Enter a whole number of days from 1 to 365.')).toBeVisible();
  await counter.getByLabel('Days it will take').fill('2');
  await counter.getByRole('button', { name: 'Send quote' }).click();

  await makeMove(page, 'Accept €89.00');
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeVisible();
  await expect(page.getByText(`bring the device to ${owner.store.name}`)).toBeVisible();
  await makeMove(counter, 'Start repair');
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeHidden();
  await makeMove(counter, 'Mark as ready');
  await expect(page.getByText('Your device is ready.')).toBeVisible();
  await makeMove(counter, 'Complete repair');
  await expect(page.getByText('back with its owner')).toBeVisible();

  await page.getByRole('button', { name: 'Chat' }).click();
  await expect(page).not.toHaveURL(/\/repairs\//);
  await expect(page.getByRole('textbox')).toBeVisible();
});
