import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name });

/** Presses a move's button, then the one in the sheet that asks. */
export async function confirmMove(page: Page, name: string) {
  await button(page, name).click();
  await inSheet(page, name).click();
}
