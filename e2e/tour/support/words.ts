import { firstSpokenLanguage } from '@marketplace/contract/languages';
import { formatEuros } from '@marketplace/contract/money';
import type { TextKey, TextParams } from '@marketplace/contract/texts';
import type { Locator, Page } from '@playwright/test';
import { translate } from '../../../server/src/core/translate';

/** German by default, because its words are the longest. */
export const language = firstSpokenLanguage([process.env.TOUR_LANGUAGE ?? 'de']) ?? 'de';

export function t(key: TextKey, params?: TextParams): string {
  return translate({ key, params }, language);
}

export function euros(cents: number): string {
  return formatEuros(cents, language);
}

export function button(within: Page | Locator, key: TextKey, params?: TextParams): Locator {
  return within.getByRole('button', { name: t(key, params), exact: true });
}

export function words(within: Page | Locator, key: TextKey, params?: TextParams): Locator {
  return within.getByText(t(key, params)).filter({ visible: true }).first();
}

export function field(within: Page | Locator, key: TextKey, params?: TextParams): Locator {
  return within.getByRole('textbox', { name: t(key, params), exact: true });
}
