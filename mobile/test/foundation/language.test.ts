import { languages } from '@marketplace/contract/languages';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pl-PL' }, { languageTag: 'de-CH' }],
}));

const counts = [0, 1, 2, 21];
const pluralForms = () =>
  languages.map((language) => counts.map((count) => new Intl.PluralRules(language).select(count)));
const formsByNode = pluralForms();

// Hermes has none of these.
for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat']) delete Intl[name];
const { currentLocale } = require('../../src/lib/i18n');

test('plurals are right without the engine’s own rules', () => {
  expect(pluralForms()).toEqual(formsByNode);
});

test('the app speaks the first of the device’s languages that it knows', () => {
  const { t } = currentLocale();
  expect(t({ key: 'fields.priceRange', params: { min: 100, max: 123450 } })).toMatch(
    /1,00\u00a0€.*1\.234,50\u00a0€/,
  );
});

test('what a person typed stays as typed', () => {
  const label = '<b> & $t(app.back) {{label}}';
  expect(currentLocale().t('app.optional', { label })).toBe(`${label} (optional)`);
});

test('a slow clock does not put an event in the future', () => {
  expect(currentLocale().age(new Date(Date.now() + 300_000).toISOString())).toBe(
    'vor ein paar Sekunden',
  );
});
