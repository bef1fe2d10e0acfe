import type { Range } from '@marketplace/contract/limits';
import en from '@marketplace/contract/locales/en';
import { formatEuros, parseEuros } from '@marketplace/contract/money';
import type { Text } from '@marketplace/contract/texts';
import { createInstance } from 'i18next';
import { Refused } from '../api/client';

export function euros(cents: number): string {
  return formatEuros(cents, 'en');
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('euros', euros);

/** One of the product's own texts, in English. */
export function inEnglish({ key, params }: Text): string {
  return i18n.t(key, { ...params });
}

/** The cents typed into a field, or a refusal at that field. */
export function typedCents(typed: string, field: string, range: Range): number {
  const parsed = parseEuros(typed, 'en', range);
  if ('cents' in parsed) return parsed.cents;
  const message = inEnglish(parsed.problem);
  throw new Refused(message, { [field]: message });
}

/** `pending_payment` as "Pending payment". */
export function asLabel(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
}
