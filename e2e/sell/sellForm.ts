import type { Offer } from '@marketplace/contract/offers';
import type { Locator, Page, Request } from '@playwright/test';
import { expect } from '../support/journey';
import type { Owner, Person } from '../support/people';
import type { PhotoFile } from '../support/photos';

// The steps of a person at the offer form or, for photos and the store, the repair form.

export async function addPhotos(page: Page, files: PhotoFile[] | string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await chooser).setFiles(files);
}

export function tiles(page: Page): Locator {
  return page.getByRole('button', { name: /^Remove photo/ });
}

export function uploadsUnderWay(page: Page): Locator {
  return page.getByRole('progressbar', { name: /^Uploading photo/ });
}

export async function expectUploaded(page: Page, count: number): Promise<void> {
  await expect(page.getByRole('button', { name: /^Enlarge photo/ })).toHaveCount(count);
  await expect(uploadsUnderWay(page)).toHaveCount(0, { timeout: 30_000 });
}

export async function chooseStore(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /Choose (a store|another)/ }).click();
  const picker = page.getByRole('dialog');
  await picker.getByLabel('Search by name or city').fill(name);
  await expect(picker.getByText('Recently used')).toBeHidden();
  await picker.getByRole('button', { name }).click();
}

export async function fillDetails(page: Page, { store }: Owner, title: string): Promise<void> {
  await page.getByRole('radio', { name: 'Phones' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByRole('radio', { name: /^Used/ }).click();
  await page.getByLabel('Asking price').fill('60');
  await chooseStore(page, store.name);
}

export function sendButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Send offer' });
}

/** The offer whose screen the page has arrived on. */
export async function arrivedOffer(page: Page, sender: Person): Promise<Offer> {
  await page.waitForURL(/\/offers\/[\w-]{36}$/);
  return sender.api.readOffer({ params: { id: page.url().slice(-36) } });
}

/** Grows with every write that the page sends from now on. */
export function watchWrites(page: Page): Request[] {
  const writes: Request[] = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request));
  return writes;
}
