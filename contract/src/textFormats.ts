import type { Language } from './languages';
import { formatEuros } from './money';

/** The formats that a text may name, as in `{{price, euros}}`. Both sides give them to i18next. */
export const textFormats: Record<string, (value: number, language: Language) => string> = {
  euros: formatEuros,
};
