import { expect, test } from 'vitest';
import de from '../src/locales/de';
import en from '../src/locales/en';
import fr from '../src/locales/fr';
import nl from '../src/locales/nl';

function placeholders(tree: object, prefix = ''): [string, string[]][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string[]][] =>
    typeof value === 'string'
      ? [[prefix + name, [...new Set(value.match(/{{.*?}}/g))].sort()]]
      : placeholders(value, `${prefix}${name}.`),
  );
}

test.each(Object.entries({ fr, de, nl }))(
  '%s has the keys and placeholders of English',
  (_, texts) => {
    expect(Object.fromEntries(placeholders(texts))).toEqual(Object.fromEntries(placeholders(en)));
  },
);
