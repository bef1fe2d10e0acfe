import type { Page } from '@playwright/test';
import { expect } from '../support/journey';
import type { Person } from '../support/people';

export const laptop = { viewport: { width: 1280, height: 800 } };

export async function signInAtDesk(desk: Page, { email, password }: Person): Promise<void> {
  await desk.getByLabel('Email', { exact: true }).fill(email);
  await desk.getByLabel('Password').fill(password);
  await desk.getByRole('button', { name: 'Sign in' }).click();
}

export async function goToSection(desk: Page, name: string): Promise<void> {
  await desk.getByRole('navigation').getByRole('link', { name }).click();
}

export async function search(desk: Page, words: string): Promise<void> {
  await desk.getByRole('searchbox').fill(words);
  await desk.getByRole('searchbox').press('Enter');
  await expect(desk.locator('tbody').getByRole('row')).toHaveCount(1);
}

/** Presses a button, gives a reason if one is asked for, and confirms in the dialog. */
export async function decide(desk: Page, opener: string, confirm: string, reason?: string) {
  await desk.getByRole('button', { name: opener, exact: true }).click();
  const dialog = desk.getByRole('dialog');
  if (reason) await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: confirm }).click();
  await expect(dialog).toBeHidden();
}
