import type { Language } from './languages';
import { priceCentsRange, type Range } from './limits';
import { text, type Text } from './texts';

const noBreakSpace = '\u00a0';

// Intl writes the digits. The symbol is placed here, because French has it first in this product.
const symbolPatterns: Record<Language, (amount: string) => string> = {
  en: (amount) => `€${amount}`,
  fr: (amount) => `€${noBreakSpace}${amount}`,
  de: (amount) => `${amount}${noBreakSpace}€`,
  nl: (amount) => `€${noBreakSpace}${amount}`,
};

const digitFormats: Partial<Record<Language, Intl.NumberFormat>> = {};

/** An amount without the symbol, as a price field holds it. */
export function formatAmount(cents: number, language: Language): string {
  const digits = (digitFormats[language] ??= new Intl.NumberFormat(language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }));
  // Engines differ in which space groups French thousands.
  return digits.format(cents / 100).replace(/\s/g, noBreakSpace);
}

export function formatEuros(cents: number, language: Language): string {
  return (cents < 0 ? '-' : '') + symbolPatterns[language](formatAmount(Math.abs(cents), language));
}

export type ParsedEuros = { cents: number } | { problem: Text };

export function priceRangeProblem({ min, max }: Range): Text {
  return text('fields.priceRange', { min, max });
}

const currencyMark = /^(-?)\s*(?:€|euros?|eur)\s*|\s*(?:€|euros?|eur)$/i;
const amountShape =
  /^(?<whole>\d*|[1-9]\d{0,2}(?<group>[ .,'])\d{3}(?:\k<group>\d{3})*)(?:(?<point>[.,])(?<fraction>\d{0,2}))?$/;

/** Reads a price as people type it, in any of the four languages' habits. */
export function parseEuros(
  typed: string,
  language: Language,
  range: Range = priceCentsRange,
): ParsedEuros {
  const signed = typed
    .normalize('NFKC')
    .trim()
    .replace(currencyMark, '$1')
    .replace(/[.,][-–—=]{1,2}$/, '')
    .replace(/^(\d+) ?€ ?(\d{2})$/, '$1,$2')
    .replace(/’/g, "'");
  const amount = signed.replace(/^-/, '');

  const { whole = '', group, point, fraction = '' } = amountShape.exec(amount)?.groups ?? {};
  if (whole + fraction === '' || (group !== undefined && group === point)) {
    return { problem: priceRangeProblem(range) };
  }

  // One separator before three digits groups thousands, unless it is this language's decimal mark.
  const decimalMark = language === 'en' ? '.' : ',';
  if (group === decimalMark && point === undefined && whole.split(group).length === 2) {
    const [euros, rest = ''] = whole.split(group);
    return {
      problem: text('fields.priceAmbiguous', {
        thousands: `${euros}${rest}`,
        withCents: `${euros}${decimalMark}${rest.slice(0, 2)}`,
      }),
    };
  }

  const size = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  const cents = amount === signed ? size : 0 - size;
  return cents >= range.min && cents <= range.max
    ? { cents }
    : { problem: priceRangeProblem(range) };
}
