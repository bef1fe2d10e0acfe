import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { languages } from '../src/languages';
import { priceCentsRange } from '../src/limits';
import { formatAmount, formatEuros, parseEuros } from '../src/money';

test.each([
  ['en', '€1,234.50'],
  ['de', '1.234,50 €'],
  ['nl', '€ 1.234,50'],
  ['fr', '€ 1 234,50'],
] as const)('%s prints %s, with no-break spaces', (language, printed) => {
  expect(formatEuros(123450, language)).toBe(printed.replaceAll(' ', '\u00a0'));
  expect(formatEuros(-123450, language)).toBe(`-${printed.replaceAll(' ', '\u00a0')}`);
});

describe.each(languages)('typed in %s', (language) => {
  test.each([
    ...['40', '40,00', '40.00', '€ 40', '40 €', '40,-', '€40,--', ' 40 EUR', '40,', '４０'].map(
      (typed) => [typed, 4000] as const,
    ),
    ['2,55', 255],
    ['19.99', 1999],
    ['19,9', 1990],
    ['19€90', 1990],
    ['1 234,50', 123450],
    ['1\u202f234,50', 123450],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1’234.50', 123450],
    ['1.000.000', 100000000],
    ['1,000,000', 100000000],
  ])('%s is %i cents', (typed, cents) => {
    expect(parseEuros(typed, language)).toEqual({ cents });
  });

  test.each(['0,99', '1000000,01', '-5', 'abc', '', '€', '1.234.56', '12 34', '1e3', '4,5,6'])(
    '"%s" gets the limits',
    (typed) => {
      expect(parseEuros(typed, language)).toEqual({
        problem: { key: 'fields.priceRange', params: { min: 100, max: 100000000 } },
      });
    },
  );

  test('three digits after one separator are thousands, or ambiguous after the decimal mark', () => {
    const [grouped, ambiguous] = language === 'en' ? ['1,234', '1.234'] : ['1.234', '1,234'];
    expect(parseEuros(grouped, language)).toEqual({ cents: 123400 });
    expect(parseEuros(ambiguous, language)).toEqual({
      problem: {
        key: 'fields.priceAmbiguous',
        params: { thousands: '1234', withCents: ambiguous.slice(0, 4) },
      },
    });
  });
});

const anyLanguage = fc.constantFrom(...languages);

test('whatever is printed in one language reads back the same in every language', () => {
  const range = { min: -priceCentsRange.max, max: priceCentsRange.max };
  fc.assert(
    fc.property(fc.integer(range), anyLanguage, anyLanguage, (cents, writer, reader) => {
      expect(parseEuros(formatEuros(cents, writer), reader, range)).toEqual({ cents });
      expect(parseEuros(formatAmount(cents, writer), reader, range)).toEqual({ cents });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('any text gives whole cents within the limits, or a problem', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,- €x'), maxLength: 14 });
  fc.assert(
    fc.property(typed, anyLanguage, (text, language) => {
      const parsed = parseEuros(text, language);
      return (
        'problem' in parsed ||
        (Number.isInteger(parsed.cents) && parsed.cents >= 100 && parsed.cents <= 100000000)
      );
    }),
    { seed: 2, numRuns: 5000 },
  );
});
