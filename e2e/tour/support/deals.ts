import type { TextKey, TextParams } from '@marketplace/contract/texts';
import type { Page } from '@playwright/test';
import { uniqueWord, type Owner, type People, type Person } from '../../support/people';
import type { PhotoFile } from '../../support/photos';
import { expect, stop } from './tour';
import { button, t } from './words';

export const longTitle = 'Kaffeevollautomat mit Milchaufschäumer, Edelstahl, kaum benutzt';
export const longNote = 'Das Gehäuse hat hinten zwei tiefe Kratzer, und das Netzteil fehlt.';

/** The two sides of a deal, with names as long as real ones get. */
export function twoSides(people: People, walletCents?: number): Promise<[Person, Owner]> {
  return Promise.all([
    people.shopper({ displayName: 'Marie-Christine Vandenbroucke', walletCents }),
    people.owner({
      name: `Elektrofachhandel ${uniqueWord()} Müller`,
      city: 'Mönchengladbach',
      shippingCents: 490,
      walletCents,
    }),
  ]);
}

/** Stops once a deal's badge says this. */
export async function stopAt(page: Page, badge: TextKey, name: string): Promise<void> {
  await expect(page.getByRole('status').getByText(t(badge), { exact: true })).toBeVisible();
  await stop(page, name);
}

/** Opens a button's sheet, stops there and closes it. */
export async function stopInSheet(
  page: Page,
  name: string,
  key: TextKey,
  params?: TextParams,
): Promise<void> {
  await button(page, key, params).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await stop(page, name);
  await closeSheet(page);
}

export async function closeSheet(page: Page): Promise<void> {
  await button(page.getByRole('dialog'), 'app.close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickPhotos(page: Page, key: TextKey, files: PhotoFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, key).click();
  await (await chooser).setFiles(files);
}
