import {
  fallbackLanguage,
  firstSpokenLanguage,
  type Language,
} from '@marketplace/contract/languages';
import { formatEuros } from '@marketplace/contract/money';
import { textFormats } from '@marketplace/contract/textFormats';
import type { Text, TextKey, TextParams } from '@marketplace/contract/texts';
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/en-gb';
import 'dayjs/locale/fr';
import 'dayjs/locale/nl';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { useEffect } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import { bundledTexts, fetchTexts } from './languageSupport';
import { observable, useObservable } from './observable';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

/** Words, prices and dates in one language. */
export interface Locale {
  language: Language;
  /** Translates a key, or a `Text` from the contract. */
  t: (text: TextKey | Text, params?: TextParams) => string;
  euros: (cents: number) => string;
  date: (when: string) => string;
  time: (when: string) => string;
  dateTime: (when: string) => string;
  /** Such as "3 hours ago". */
  age: (when: string) => string;
}

function createLocale(language: Language): Locale {
  const moment = (when: string): dayjs.Dayjs =>
    dayjs(when).locale(language === 'en' ? 'en-gb' : language);
  return {
    language,
    t: (text, params) =>
      typeof text === 'string'
        ? i18next.t(text, { ...params, lng: language })
        : i18next.t(text.key, { ...text.params, lng: language }),
    euros: (cents) => formatEuros(cents, language),
    date: (when) => moment(when).format('ll'),
    time: (when) => moment(when).format('LT'),
    dateTime: (when) => moment(when).format('ll, LT'),
    // A device whose clock is slow must not show a past event as still to come.
    age: (when) => moment(when).from(Math.max(Date.now(), Date.parse(when))),
  };
}

const locales: Record<Language, Locale> = {
  en: createLocale('en'),
  fr: createLocale('fr'),
  de: createLocale('de'),
  nl: createLocale('nl'),
};

export function deviceLanguage(): Language {
  return (
    firstSpokenLanguage(getLocales().map(({ languageTag }) => languageTag)) ?? fallbackLanguage
  );
}

void i18next.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: bundledTexts,
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

for (const [name, format] of Object.entries(textFormats)) {
  i18next.services.formatter?.add(name, (value: number, language) =>
    format(value, language as Language),
  );
}

const hasTexts = (language: Language): boolean =>
  i18next.hasResourceBundle(language, 'translation');
let wanted = deviceLanguage();
const textsAreHere = observable(hasTexts(wanted));

function switchToWanted(): void {
  // Before the first texts there is no language to keep, and requests already name the new one.
  if (!hasTexts(wanted) && textsAreHere.get()) return;
  if (wanted !== i18next.language) void i18next.changeLanguage(wanted);
  textsAreHere.set(hasTexts(wanted));
}

/** Where the texts must be fetched first, the present language stays until they are here. */
export function setLanguage(language: Language): void {
  wanted = language;
  switchToWanted();
  if (!hasTexts(language)) void fetchTexts(language).then(switchToWanted);
}

/** False in a browser until the first language has arrived. */
export function useHasTexts(): boolean {
  // Not sooner, or the device's language would be fetched before an account's could replace it.
  useEffect(() => setLanguage(wanted), []);
  return useObservable(textsAreHere);
}

/** For code outside components. */
export function currentLocale(): Locale {
  return locales[i18next.language as Language];
}

export function useLocale(): Locale {
  useTranslation();
  return currentLocale();
}
