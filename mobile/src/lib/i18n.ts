import './languageSupport';
import {
  fallbackLanguage,
  firstSpokenLanguage,
  type Language,
} from '@marketplace/contract/languages';
import de from '@marketplace/contract/locales/de';
import en from '@marketplace/contract/locales/en';
import fr from '@marketplace/contract/locales/fr';
import nl from '@marketplace/contract/locales/nl';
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
import { initReactI18next, useTranslation } from 'react-i18next';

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
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    de: { translation: de },
    nl: { translation: nl },
  },
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

for (const [name, format] of Object.entries(textFormats)) {
  i18next.services.formatter?.add(name, (value: number, language) =>
    format(value, language as Language),
  );
}

export function setLanguage(language: Language): void {
  if (language !== i18next.language) void i18next.changeLanguage(language);
}

/** For code outside components. */
export function currentLocale(): Locale {
  return locales[i18next.language as Language];
}

export function useLocale(): Locale {
  useTranslation();
  return currentLocale();
}
