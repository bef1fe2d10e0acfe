import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import en from '../src/locales/en';

const source = ['contract', 'server', 'mobile', 'backoffice']
  .map((name) => join(import.meta.dirname, '../..', name, 'src'))
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file) && !/^locales|\.test\./.test(file))
      .map((file) => readFileSync(join(folder, file), 'utf8')),
  )
  .join('\n');

function keysOf(tree: object, prefix = ''): string[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(one|other)$/, '')
      : keysOf(value, `${prefix}${name}.`),
  );
}

test('every text is used', () => {
  const named = new Set(source.match(/(?<=['"])\w+(\.\w+)+(?=['"])/g));
  // In a key such as `offers.condition.${value}`, the variable stands for any one name.
  const patterns = (source.match(/(?<=`)\w+\.(?:[\w.]|\$\{[^}]+\})+(?=`)/g) ?? []).map(
    (template) =>
      new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );
  const unused = keysOf(en).filter(
    (key) => !named.has(key) && !patterns.some((pattern) => pattern.test(key)),
  );
  expect(unused).toEqual([]);
});
